import { signOnPad } from "./signing.js";

/** Opens a public link's `url`, and signs. A quote's `button` is "Approve and sign". */
export const signPublicPage = async (person, url, button = "Continue to sign") => {
  await person.page.goto(url);
  await person.tap(button);
  await signOnPad(person);
  await person.sees(/^Thank you/);
};
