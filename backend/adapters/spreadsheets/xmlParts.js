import { text } from "node:stream/consumers";
import { Parser } from "saxen";
import yauzl from "yauzl";

/** Resolves to the text of the workbook's part `name`, which is empty if there is no such part. */
export const readPart = async (buffer, name) => {
  const zip = await yauzl.fromBufferPromise(buffer);
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName === name) return text(await zip.openReadStreamPromise(entry));
  }
  return "";
};

const stripPrefix = (name) => name.slice(name.indexOf(":") + 1);

/**
 * Calls `visitors[name]({ attributes, text, parent })` at the end of each element of that name.
 * Names have no namespace prefix, since writers choose their own.
 */
export const visitElements = (xml, visitors) => {
  const parser = new Parser();
  let element = null;
  parser.on("openTag", (name, getAttributes, decode) => {
    const attributes = Object.fromEntries(
      Object.entries(getAttributes()).map(([key, value]) => [stripPrefix(key), decode(value)]),
    );
    element = { name: stripPrefix(name), attributes, text: "", parent: element };
  });
  parser.on("text", (value, decode) => {
    if (element) element.text += decode(value);
  });
  parser.on("closeTag", () => {
    if (Object.hasOwn(visitors, element.name)) visitors[element.name](element);
    element = element.parent;
  });
  if (xml) parser.parse(xml);
};
