import { getEmptyInput } from "../support/endpointInputs.js";

const endpoints = [["POST /transcribe", null, getEmptyInput]];

export default { endpoints };
