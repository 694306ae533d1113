import { reloadViewer } from "../access/audiences.js";
import { invalid } from "../errors/refusal.js";
import { parse } from "../schema/parse.js";
import { createDraft } from "../store/draft.js";
import { dateIn } from "../utils/dates.js";
import * as commands from "./index.js";

export const COMMANDS = new Map(Object.entries(commands));

export const cleanInput = (name, input) => {
  if (!COMMANDS.has(name)) throw invalid("unknown_command");
  return parse(COMMANDS.get(name).input, input);
};

/**
 * Runs a named command over `base` without touching it, and returns what it would do:
 * its cleaned `input`, the `draft` of its writes, its `events` and the `row` that it is about.
 * A caller that already has the current `viewer` for `user` may pass it.
 */
export const runCommand = async (
  base,
  { name, input, seen = {} },
  { user, viewer: cachedViewer, now, receivedAt, onServer },
) => {
  const command = COMMANDS.get(name);
  const cleaned = cleanInput(name, input);
  const draft = createDraft(base);
  const events = [];
  const viewer = cachedViewer ?? (await reloadViewer(base, user));
  const ctx = {
    now,
    receivedAt,
    onServer,
    db: draft,
    viewer,
    seen,
    emit: (event, payload) => events.push({ event, payload }),
    getToday: () => dateIn(now, viewer.user.timeZone),
  };
  const row = await command.run(ctx, cleaned);
  return { command, input: cleaned, draft, events, row };
};
