import { lineOf } from "../cells.js";
import { parseTitle } from "../columns/concepts.js";
import { countDistinct } from "../columns/shapes.js";

const MIN_VARIETY_RATIO = 2;
const PERSON_NAME = /^\p{Lu}\p{Ll}+( \p{Lu}[\p{Ll}.]+){1,2}$/u;

const hasConcept = ({ title }, concept) => parseTitle(title).concepts.has(concept);

/** A column of brands or groups tells rows apart far less well than their description does. */
const isLessVaried = (column, other) =>
  hasConcept(other, "description") &&
  countDistinct(other.sample) > MIN_VARIETY_RATIO * countDistinct(column.sample);

/** In a list of who has which device, "Name" is the person's. */
const mayNamePeople = (column) =>
  !hasConcept(column, "item") &&
  !column.shapes.includes("equipment") &&
  column.sample.every((cell) => PERSON_NAME.test(lineOf(cell)));

const namesItems = (column) => hasConcept(column, "item") && column.shapes.includes("text");

const hasOnlyConcept = ({ title }, concept) => {
  const { concepts, unknownCount } = parseTitle(title);
  return !unknownCount && [...concepts].join() === concept;
};

/** True for a "Name" of people, beside a column of their devices or of their e-mail addresses. */
export const namesHolders = (column, columns) =>
  hasOnlyConcept(column, "name") &&
  column.sample.length > 0 &&
  mayNamePeople(column) &&
  columns.some((other) => namesItems(other) && other.shapes.includes("equipment")) &&
  columns.some((other) => hasOnlyConcept(other, "item") || other.shapes.includes("email"));

/** True if one of the other `columns` may name the items better than `column` does. */
export const isDoubtfulName = (column, columns) =>
  columns.some((other) => isLessVaried(column, other) || namesHolders(other, columns)) ||
  (mayNamePeople(column) && columns.some(namesItems));
