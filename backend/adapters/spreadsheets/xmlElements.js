import { SaxesParser } from "saxes";

/** Programs differ in their namespace prefixes. */
export const getLocalName = (name) => name.slice(name.indexOf(":") + 1);

/** Returns a parser that passes `onElement` each element whose local name is among `names`. */
const createParser = (names, onElement) => {
  const parser = new SaxesParser({ position: false });
  const openElements = [];
  const appendText = (text) => {
    if (openElements.length) openElements.at(-1).text += text;
  };
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("opentag", (tag) => {
    const name = getLocalName(tag.name);
    if (!openElements.length && !names.includes(name)) return;
    const element = { name, attributes: tag.attributes, text: "", children: [] };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on("closetag", () => {
    const element = openElements.pop();
    if (element && !openElements.length) onElement(element);
  });
  return parser;
};

/**
 * Never used, but kept alive: V8 discards a class's object shapes with its last instance, and every
 * later parser then runs three times as slowly.
 */
export const RETAINED_PARSER = createParser([]);

/**
 * Yields each element of the XML in the byte `stream` whose local name is among `names`, as
 * `{ name, attributes, text, children }`. Nothing else of the document is kept.
 */
export async function* readElements(stream, names) {
  const closedElements = [];
  const parser = createParser(names, (element) => closedElements.push(element));
  const decoder = new TextDecoder();
  for await (const chunk of stream) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield* closedElements.splice(0);
  }
  parser.close();
}
