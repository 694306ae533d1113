import { AREAS } from "../areas/index.js";
import { readFirstEvent } from "./eventStream.js";

/** A new account with one of every record, by the names that the areas give them. */
export const buildWorld = async (server) => {
  const world = { account: await server.signIn() };
  for (const { build } of AREAS) Object.assign(world, await build?.(world, server));
  return world;
};

/** Returns the path of a route such as "GET /items/:id", with its parameters taken from `input`. */
export const buildRoutePath = (route, input) =>
  route.split(" ")[1].replace(/:(\w+)/g, (_, name) => input[name]);

/** Calls an endpoint's route, as in "GET /items/:id". The input fills the path, and the query or body. */
export const callRoute = (account, route, input) => {
  if (route === "GET /sync/events") return readFirstEvent(account);
  const [method] = route.split(" ");
  const path = buildRoutePath(route, input);
  return method === "GET"
    ? account.get(path).query(input)
    : account[method.toLowerCase()](path, input);
};
