import { unique } from "../../../utils/lists.js";
import { toKey } from "./rows.js";

const DOMAIN =
  /\b([a-z\d-]{4,})\.(?:com|net|org|biz|io|co|de|fr|es|nl|be|ca|in|us|ie|example)\b(?![\w.]*@)/gi;

/** These name a provider of mailboxes, and nobody on the paper. */
const MAIL_PROVIDER = /mail|^(?:outlook|live|yahoo|icloud|comcast|verizon|btinternet|example)$/i;

const SOFTWARE_CREDIT = /\b(?:powered|generated|created) (?:by|with)\b/i;

const MAX_NAME_WORDS = 5;

/** Returns the name in each web or e-mail address of `cells`: "acme" for "sales@acme.com". */
export const listDomainNames = (cells) =>
  unique(
    cells
      .filter(({ text }) => !SOFTWARE_CREDIT.test(text))
      .flatMap(({ text }) => [...text.matchAll(DOMAIN)].map(([, name]) => name)),
  ).filter((name) => toKey(name) && !MAIL_PROVIDER.test(name));

/** Returns the words of `cells` that spell a domain's name, such as "Ace Tools" for "acetools". */
export const findSpelling = (cells, domainName) => {
  const key = toKey(domainName);
  for (const { text } of cells.filter((cell) => cell.key.includes(key))) {
    const words = text.split(" ");
    for (const start of words.keys()) {
      for (let count = 1; count <= MAX_NAME_WORDS; count++) {
        const run = words.slice(start, start + count).join(" ");
        if (/^\p{L}/u.test(run) && toKey(run) === key) return run;
      }
    }
  }
  return null;
};
