import { AREAS } from "../areas/index.js";
import { readFirstEvent } from "./eventStream.js";

/** A new account with one of every record, by the names that the areas give them. */
export const buildWorld = async (server) => {
  const world = { account: await server.signIn() };
  for (const { build } of AREAS) Object.assign(world, await build?.(world, server));
  return world;
};

/** Calls an endpoint's route, as in "GET /items/:id". The input fills the path, and the query or body. */
export const callRoute = (account, route, input) => {
  if (route === "GET /sync/events") return readFirstEvent(account);
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => input[name]);
  return method === "GET"
    ? account.get(path).query(input)
    : account[method.toLowerCase()](path, input);
};
