import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { DAY } from "@tendbook/domain/utils/dates.js";
import { createMemoryStore } from "../../../dev/standIns/memoryStore.js";
import { createTemporaryMedia } from "../../../dev/standIns/temporaryMedia.js";
import { makePhoto } from "../../../test/support/files.js";
import { useServer } from "../../../test/support/server.js";
import { RESTORE_GRACE_DAYS, sweepFragments } from "../../services/media/fragments.js";

const server = useServer();
let media, storedPaths;

const listFiles = async () => {
  const entries = await readdir(media.root, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return files.map(({ parentPath, name }) => path.join(parentPath, name)).sort();
};

const backdate = (target) => utimes(target, new Date(0), new Date(Date.now() - 2 * DAY));

const writeFragment = async (directory, name) => {
  const target = path.join(media.root, directory, name);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, "half a file");
  return target;
};

const writeOrphan = (name = randomUUID()) => writeFragment(name.slice(0, 2), name);

beforeEach(async () => {
  const account = await server.signIn();
  await server.parts.worker.runBackgroundJobs();
  await server.parts.media.close();
  media = server.parts.media = await createTemporaryMedia();
  await account.upload(await makePhoto());
  storedPaths = await listFiles();
  await Promise.all(storedPaths.map(backdate));
});

test("old files that no row names are removed, and a stored photo and its thumbnail stay", async () => {
  await backdate(await writeOrphan());
  await backdate(await writeOrphan(`${randomUUID()}.thumb`));
  await sweepFragments(server.parts);
  expect(storedPaths).toHaveLength(2);
  expect(await listFiles()).toEqual(storedPaths);
});

test("a file whose row may still be on its way stays", async () => {
  const target = await writeOrphan();
  await sweepFragments(server.parts);
  expect(existsSync(target)).toBe(true);
});

test("an unfinished journal entry is removed, and a finished one stays", async () => {
  const names = [randomUUID(), "entry.json"];
  const targets = await Promise.all(names.map((name) => writeFragment("journal/access", name)));
  await Promise.all(targets.map(backdate));
  await sweepFragments(server.parts);
  expect(targets.map(existsSync)).toEqual([false, true]);
});

test("a dead process's temporary folder is removed, and one in use stays", async () => {
  const folders = await Promise.all(
    [1, 2].map(() => mkdtemp(path.join(tmpdir(), "tendbook-work-"))),
  );
  await backdate(folders[0]);
  await sweepFragments(server.parts);
  expect(folders.map(existsSync)).toEqual([false, true]);
  await rm(folders[1], { recursive: true });
});

test("a server that is started on an empty database removes no file", async () => {
  await sweepFragments({ ...server.parts, store: createMemoryStore() });
  expect(await listFiles()).toEqual(storedPaths);
});

test("after a restore, the files that its backup lacks stay for a grace period", async () => {
  const { store, clock } = server.parts;
  const restore = { id: randomUUID(), restoredAt: clock.now(), skipCount: 1 };
  await store.write([], (tx) => tx.insert("databaseRestores", [restore]));
  const target = await writeOrphan();
  await backdate(target);
  await sweepFragments(server.parts);
  expect(existsSync(target)).toBe(true);

  clock.advance((RESTORE_GRACE_DAYS + 1) * DAY);
  await sweepFragments(server.parts);
  expect(existsSync(target)).toBe(false);
  await store.write([], (tx) => tx.remove("databaseRestores", [restore.id]));
});
