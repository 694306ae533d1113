// A browser handles gestures and the keyboard itself.
export { Fragment as default } from "react";
