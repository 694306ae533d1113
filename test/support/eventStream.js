import { on, once } from "node:events";
import { get } from "node:http";
import { createInterface } from "node:readline";

/** Opens `GET /sync/events` for `account`, and resolves once its first event has arrived. */
export const openEventStream = async ({ url, token }) => {
  const headers = { Authorization: `Bearer ${token}`, "Accept-Encoding": "gzip, br" };
  const request = get(`${url}/sync/events`, { headers, agent: false });
  const [response] = await once(request, "response");
  const lines = on(createInterface(response), "line", { close: ["close"] });

  /** Resolves to the name of the next event, or to null if the stream ends first. */
  const readEvent = async () => {
    const { done, value } = await lines.next();
    if (done) return null;
    return /^event: (\w+)$/.exec(value[0])?.[1] ?? readEvent();
  };

  /** Resolves to the number of further events, once the server has ended the stream. */
  const countEvents = async () => ((await readEvent()) ? 1 + (await countEvents()) : 0);

  const firstEvent = await readEvent();
  return { response, firstEvent, readEvent, countEvents, close: () => request.destroy() };
};

/** Stands in for the reply of the stream's route, which has no end. */
export const readFirstEvent = async (account) => {
  const { response, firstEvent, close } = await openEventStream(account);
  close();
  return { status: response.statusCode, text: firstEvent };
};
