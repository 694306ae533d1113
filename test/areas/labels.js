import { getEmptyInput } from "../support/endpointInputs.js";

export default {
  endpoints: [["POST /labels/read", null, getEmptyInput]],
  screens: { "owner@tendbook.test": ["edit/item?propertyId={properties}&scan=true", "scan"] },
};
