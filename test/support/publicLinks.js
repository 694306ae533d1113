import supertest from "supertest";
import { makePhoto } from "./files.js";

const toPath = (url) => new URL(url).pathname;

/** Requests to a public link's `url`, from someone with no account. */
export const openLink = (server, url) => supertest(server.url).get(toPath(url));

export const postToLink = (server, url) => supertest(server.url).post(toPath(url));

/** Posts a signature with `fields`, and asks for JSON. */
export const signLink = async (server, url, { picture, accept = "json", ...fields }) =>
  postToLink(server, url)
    .accept(accept)
    .field({ signerName: "Dana at home", ...fields })
    .attach("file", picture ?? (await makePhoto()), "signature.jpg");

/** Returns the first public link in a mail's text. */
export const findLinkUrl = ({ text }) => /https?:\S+\/public\/\S+/.exec(text)[0];
