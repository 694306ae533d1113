/** Jest's global teardown. */
export default function dropTemplateDatabase() {
  return globalThis.templateDatabase.drop();
}
