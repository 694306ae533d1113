import { joinJsonObject } from "./joinJson.js";

export const RESET_REPLY = Buffer.from(JSON.stringify({ reset: true }));

/** Returns the JSON body of a reply to `POST /sync`, or null if there is nothing to report. */
export const serializeReply = ({ results, pages, lost, more }) => {
  if (!results.length && !lost.length && !Object.keys(pages).length) return null;
  const json = joinJsonObject({
    results: JSON.stringify(results),
    feeds: joinJsonObject(pages),
    lost: JSON.stringify(lost),
    more: JSON.stringify(more),
  });
  return Buffer.from(json);
};
