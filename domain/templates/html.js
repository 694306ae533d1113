const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

const render = (value) => {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value == null || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** A template that escapes every value but other templates, so users' text stays text. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + render(values[index - 1]) + part));
