import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { iconOfItem } from "../src/styles/equipmentIcons";

const ICONS = Object.keys(TYPES).map((type) => iconOfItem({ type }));

test("every type has an icon that the font draws", () => {
  expect(Object.keys(MaterialCommunityIcons.glyphMap)).toEqual(expect.arrayContaining(ICONS));
});

test("no two types share an icon", () => expect(unique(ICONS)).toEqual(ICONS));
