import { getSearchFields } from "../../hooks/useSearch";
import { findOfItems } from "../../selectors/equipment";
import Claim from "./Claim";
import ClaimEditor from "./ClaimEditor";
import ClaimRow from "./ClaimRow";
import { AddClaimLink, ItemClaims, OpenClaims } from "./entryPoints";

export default {
  screens: {
    Claim: { component: Claim, path: "claims/:id" },
    ClaimEditor: { component: ClaimEditor, path: "edit/claim" },
  },
  slots: {
    homeSections: [OpenClaims],
    itemSections: [ItemClaims],
    itemLinks: [AddClaimLink],
    searchSources: [
      { table: "claims", Row: ClaimRow, screen: "Claim", excerptFields: ["reference", "notes"] },
    ],
    recordKinds: [
      {
        key: "claims",
        find: (view, { scopes }) => findOfItems(view, "claims", { scope: scopes }),
        dateOf: ({ faultDate }) => faultDate,
        textOf: (claim) => getSearchFields("claims")(claim),
        Row: ClaimRow,
        Detail: Claim,
        screen: "Claim",
      },
    ],
  },
};
