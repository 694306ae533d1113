import { newId } from "@tendbook/domain/utils/ids.js";
import { createIdMap } from "../../services/exports/restore/idMap.js";

const createIds = (count) => Array.from({ length: count }, () => newId());

test("each of many ids gives its own value", () => {
  const [ids, values] = [createIds(5000), createIds(5000)];
  const map = createIdMap();
  ids.forEach((id, index) => map.set(id, values[index]));
  expect(ids.map(map.get)).toEqual(values);
});

test("an id that was not set is not found", () => {
  const map = createIdMap();
  for (const id of createIds(5000)) map.set(id);
  expect(createIds(5000).filter(map.has)).toEqual([]);
});

test("a value that is no id is not found", () => {
  const id = newId();
  const map = createIdMap();
  map.set(id);
  expect([null, 7, "", [id], `${id}zz`, id.replaceAll("-", "")].filter(map.has)).toEqual([]);
});
