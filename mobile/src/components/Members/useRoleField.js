import { getReader, listScopeRoles } from "@tendbook/domain/access/roles.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords, useRow } from "../../context/RecordsContext";
import { isPending, selectPropertyDisclosures } from "../../selectors/sharing";
import { ChoiceField } from "../Fields";
import { getTenureContext } from "../Properties/tenures";
import DisclosureSection from "../Sharing/DisclosureSection";
import { useChoices } from "../Sharing/useChoices";

const selectUndecided = (view, role, scopeId, otherIds = []) =>
  getReader({ role }) === "maintainer"
    ? selectPropertyDisclosures(view, [scopeId, ...otherIds], { recipient: "maintainer" }).filter(
        isPending,
      )
    : [];

/**
 * For a `form` with a `role`, and perhaps further `scopeIds`. Returns the role's `field`, the
 * `review` of the text that the role would read, and `listDecisions()` for the command's input.
 */
export const useRoleField = (form, { scopeType, scopeId }) => {
  const { t } = useTranslation();
  const choices = useChoices({ draft: form.draft });
  const [role, scopeIds] = useWatch({ control: form.control, name: ["role", "scopeIds"] });
  const disclosures = useRecords(selectUndecided, role, scopeId, scopeIds);
  const property = useRow("properties", scopeId);
  const options = listScopeRoles(scopeType).map((value) => ({
    value,
    label: t(`people.roles.${value}`, getTenureContext(property)),
  }));
  return {
    field: options.length > 1 && (
      <ChoiceField
        name="role"
        label={t("people.role")}
        hint={t(`people.roleHelp.${role}`)}
        options={options}
      />
    ),
    review: <DisclosureSection destination="maintainer" {...{ disclosures, choices }} />,
    listDecisions: () => choices.listDecisions(disclosures),
  };
};
