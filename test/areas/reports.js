import { nothing } from "./household.js";

const doors = [["POST /transcribe", null, nothing]];

export default { doors };
