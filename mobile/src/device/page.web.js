/** Tells the browser how to draw its own controls and read the page aloud. */
export const describePage = ({ language, direction, scheme }) => {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  document.documentElement.style.colorScheme = scheme;
};

export const directionProps = (direction) => ({ style: { flex: 1 }, dir: direction });

export const textStart = (direction) => (direction === "rtl" ? "right" : "left");

export const isTouchDevice = () => matchMedia("(pointer: coarse)").matches;

export const getFocusedInput = () => document.querySelector("input:focus, textarea:focus");

/** The browser's Back button belongs to the navigator. */
export const interceptBackButton = () => undefined;

/** Makes the browser ask before it reloads or closes the page. Returns a cleanup. */
export const confirmBeforeUnload = () => {
  const preventUnload = (event) => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
};
