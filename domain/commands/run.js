import { reloadViewer } from "../access/viewer.js";
import { invalid } from "../errors/refusal.js";
import { parse } from "../schema/parse.js";
import { createDraft } from "../store/draft.js";
import { dateIn } from "../utils/dates.js";
import { checkAmbiguousAmounts } from "./ambiguousAmounts.js";
import * as commands from "./index.js";
import { checkUnusedInput } from "./unusedInput.js";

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
  { user, viewer: cachedViewer, now, receivedAt, onServer, accountId },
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
    accountId,
    db: draft,
    viewer,
    seen,
    capability: command.capability,
    emit: (event, payload) => events.push({ event, payload }),
    getToday: () => dateIn(now, viewer.user.timeZone),
  };
  const row = await command.run(ctx, cleaned);
  checkAmbiguousAmounts({ input, cleaned, row, draft });
  if (onServer) {
    await checkUnusedInput({ base, viewer }, { command, input, id: cleaned.id, row });
  }
  return { command, input: cleaned, draft, events, row };
};

/**
 * Returns `operation` so that any text in it that its input does not decide about waits for an
 * owner. For imports and devices: only an API client that says nothing gets the default.
 */
export const withoutDefaultConsent = (operation) =>
  COMMANDS.get(operation.name)?.input.shape.disclosures
    ? { ...operation, input: { disclosures: [], ...operation.input } }
    : operation;
