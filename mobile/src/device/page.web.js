/** Tells the browser how to draw its own controls and read the page aloud. */
export const describePage = ({ language, direction, scheme }) => {
  Object.assign(document.documentElement, { lang: language, dir: direction });
  document.documentElement.style.colorScheme = scheme;
};

export const directionProps = (direction) => ({ style: { flex: 1 }, dir: direction });

export const textStart = (direction) => (direction === "rtl" ? "right" : "left");
