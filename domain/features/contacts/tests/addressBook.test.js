import { newId } from "../../../utils/ids.js";
import { buildAddressBook } from "../addressBook.js";

const createRow = (values) => ({
  id: newId(),
  scope: "property:1",
  createdAt: "2027-01-01T00:00:00.000Z",
  ...values,
});
const createContact = (name, values) => createRow({ name, formerNames: [], ...values });
const createEntry = (provider, values) => createRow({ provider, date: "2027-01-01", ...values });

const build = (records) => buildAddressBook({ contacts: [], serviceRecords: [], ...records });

test("providers that differ only in case, spacing or punctuation are one contact", () => {
  const serviceRecords = [createEntry("Joe's Plumbing Co."), createEntry("joe’s  plumbing co")];
  expect(build({ serviceRecords })).toMatchObject([
    { name: "Joe's Plumbing Co.", entries: [{}, {}] },
  ]);
});

test("a contact's details come from the rows of all buildings, the newest first", () => {
  const contacts = [
    createContact("Joe", { trade: "plumber", phone: "1" }),
    createContact("Joe", {
      phone: "2",
      scope: "property:2",
      createdAt: "2027-02-01T00:00:00.000Z",
    }),
  ];
  expect(build({ contacts })).toMatchObject([{ trade: "plumber", phone: "2" }]);
});

test("a renamed contact keeps the work logged under its former name", () => {
  const contacts = [createContact("Joe Diaz", { formerNames: ["Joe"] })];
  expect(build({ contacts, serviceRecords: [createEntry("Joe")] })).toMatchObject([
    { name: "Joe Diaz", entries: [{ provider: "Joe" }] },
  ]);
});

test("a deleted contact does not take the work of one that was renamed from its name", () => {
  const contacts = [
    createContact("Joe", { removedAt: "2026-01-01T00:00:00.000Z" }),
    createContact("Joe Diaz", { formerNames: ["Joe"] }),
  ];
  expect(build({ contacts, serviceRecords: [createEntry("Joe")] })).toMatchObject([
    { name: "Joe Diaz", entries: [{}] },
  ]);
});

test.each([
  ["before", "2027-01-01T00:00:00.000Z", []],
  ["after", "2027-03-01T00:00:00.000Z", ["Joe"]],
])("work logged %s a contact's deletion (%s) lists %j", (_, createdAt, expected) => {
  const contacts = [createContact("Joe", { removedAt: "2027-02-01T00:00:00.000Z" })];
  const addressBook = build({ contacts, serviceRecords: [createEntry("Joe", { createdAt })] });
  expect(addressBook.map(({ name }) => name)).toEqual(expected);
});

test("a firm is not its own contact", () => {
  const serviceRecords = [createEntry("Harbor Heating", { jobId: newId(), scope: "business:1" })];
  expect(build({ serviceRecords })).toEqual([]);
});

test("a problem's repair to no item counts as its provider's work", () => {
  const problems = [
    createRow({ provider: "Joe", resolvedDate: "2027-01-05", resolution: "Sealed" }),
  ];
  expect(build({ problems })).toMatchObject([
    { name: "Joe", entries: [{ date: "2027-01-05", summary: "Sealed" }] },
  ]);
});
