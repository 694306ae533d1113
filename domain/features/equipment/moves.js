import { propertyAudience } from "../../access/audiences.js";

export const isInHome = ({ scope }) => scope.startsWith(propertyAudience(""));

/** Records move between homes, or within one business. */
export const canMoveBetween = (source, destination) =>
  source.scope === destination.scope || (isInHome(source) && isInHome(destination));
