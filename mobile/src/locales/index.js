import arCommon from "./ar/common.json";
import arHome from "./ar/home.json";
import enCommon from "./en/common.json";
import enHome from "./en/home.json";

/** Each language's files are merged, so any of them can add to `errors` or `commands`. */
export const BUNDLES = {
  en: [enCommon, enHome],
  ar: [arCommon, arHome],
};
