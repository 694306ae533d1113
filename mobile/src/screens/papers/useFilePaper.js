import { useNavigation } from "@react-navigation/native";
import { invalid, invalidField } from "@tendbook/domain/errors/refusal.js";
import { pickParent } from "@tendbook/domain/features/equipment/recordParent.js";
import { listLikelyDates } from "@tendbook/domain/features/papers/dateQuestion.js";
import { deriveFiledId } from "@tendbook/domain/features/papers/filedIds.js";
import { buildFilingInput } from "@tendbook/domain/features/papers/proposal.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { useFeedback } from "../../hooks/useFeedback";
import { selectParent } from "../../selectors/recordParents";
import { describePaperName } from "./describePaper";

/** Names the fields of a command's `error` as a proposal does: "work.summary" is "summary". */
const flattenFieldErrors = (error) => {
  if (!error.fields) return error;
  const toName = (path) => (path === "newItem.name" ? "itemName" : path.split(".").at(-1));
  const errors = Object.entries(error.fields).map(([path, code]) => [toName(path), code]);
  return invalid(error.code, Object.fromEntries(errors));
};

/** Returns a function that files `paper` with the confirmed `values` of its proposal. */
export const useFilePaper = (paper, reading) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { toast } = useFeedback();

  return async (values, disclosures = []) => {
    const parent = selectParent(client.view, values.parentId);
    const needsDate = values.setsPurchaseDate || listLikelyDates(reading.date).length > 1;
    if (!parent) throw invalidField("parentId", "required");
    if (!values.type) throw invalidField("type", "required");
    if (!values.date && needsDate) throw invalidField("date", "required");

    const name = values.name.trim() || describePaperName(t, paper, parent, values);
    const input = buildFilingInput(reading, pickParent(parent), { ...values, name });
    // Two devices that file one paper make one document.
    const id = deriveFiledId(paper.id, "documents");
    await client
      .run("filePaper", { ...input, id, paperId: paper.id, disclosures })
      .catch((error) => {
        throw flattenFieldErrors(error);
      });
    toast(t("papers.filed", { name }), {
      label: t("papers.open"),
      onPress: () => navigation.navigate("Document", { id }),
    });
  };
};
