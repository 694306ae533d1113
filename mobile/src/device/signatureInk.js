import { LIGHT } from "@tendbook/domain/templates/brand.js";

/** Dark on white in either theme, because a signature ends up on paper. */
export const INK = {
  penColor: LIGHT.text,
  backgroundColor: LIGHT.card,
  minWidth: 1.2,
  maxWidth: 3,
};
