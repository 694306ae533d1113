import { deriveFiledId } from "@tendbook/domain/features/papers/filedIds.js";
import { EMPTY_READING } from "@tendbook/domain/features/papers/proposal.js";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Notice, Section } from "../../components/Common";
import DocumentFields from "../../components/Equipment/DocumentFields";
import ParentField, { useChosenParent } from "../../components/Equipment/ParentField";
import { CurrencyField, useRecordForm } from "../../components/Fields";
import { FormScreen, withRecord } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import AdditionFields from "./AdditionFields";
import { describeNewItem, describePaperName } from "./describePaper";
import PaperFiles from "./PaperFiles";
import { selectDestination, selectProposal } from "./selectors";
import { useDiscardPaper } from "./useDiscardPaper";
import { useFilePaper } from "./useFilePaper";

/** The values of a proposal that follow the choice of an item or property. */
const PARENT_DEPENDENT_FIELDS = [
  "currency",
  "addsItem",
  "setsPurchaseDate",
  "setsPrice",
  "price",
  "addsWarranty",
  "addsEntry",
];

/** Returns the rows with text for outsiders that the filing writes, for `useFormDisclosures`. */
const listDisclosureTargets = (paper, parentRow, { name, addsItem, addsEntry }) => {
  const toTarget = (table, values, fieldMap) => ({
    table,
    row: { id: deriveFiledId(paper.id, table), ...values },
    fieldMap,
  });
  const item =
    addsItem &&
    !parentRow?.itemId &&
    toTarget("items", parentRow, { name: "itemName", type: "itemType" });
  const row = item ? { scope: parentRow?.scope, itemId: item.row.id } : parentRow;
  return [
    // The form's own `name` is empty where the proposed one applies.
    toTarget("documents", { ...row, name }, { name: "proposedName" }),
    addsEntry && toTarget("serviceRecords", row, { provider: "seller" }),
    item,
  ].filter(Boolean);
};

function FilingForm({ paper, reading, onUseReading }) {
  const { t } = useTranslation();
  const { view } = useClient();
  const workspaceState = useWorkspace();
  const { parentId } = useRecords(selectDestination, useViewer(), workspaceState, reading);
  const proposal = useRecords(selectProposal, reading, parentId);
  const form = useRecordForm(
    "filePaper",
    { ...proposal, itemName: describeNewItem(t, reading) },
    { id: paper.id },
  );
  const { parent, newRow } = useChosenParent(form);
  const values = useWatch({ control: form.control });
  const proposedName = describePaperName(t, paper, parent, values);
  const name = values.name.trim() || proposedName;
  const targets = listDisclosureTargets(paper, newRow, { ...values, name });
  const { notice, listDecisions } = useFormDisclosures(form, ...targets);
  const filePaper = useFilePaper(paper, reading);
  const discardPaper = useDiscardPaper(paper);

  const hasNewReading = Boolean(paper.reading?.kind) && paper.reading.text !== reading.text;
  useEffect(() => {
    if (hasNewReading && !form.isDirty) onUseReading();
  }, [hasNewReading, form.isDirty, onUseReading]);

  const followParent = (id) => {
    if (!reading.kind) return;
    const proposed = selectProposal(view, reading, id);
    for (const field of PARENT_DEPENDENT_FIELDS)
      form.setValue(field, proposed[field], { shouldDirty: true });
  };

  return (
    <FormScreen
      form={form}
      title={t("papers.formTitle")}
      saveLabel={t("papers.file")}
      onSave={(typed) => filePaper(typed, listDecisions())}
      onDelete={() => discardPaper().then(() => true)}
    >
      {hasNewReading && (
        <Notice
          icon="text-recognition"
          message={t("papers.nowRead")}
          actions={[{ label: t("papers.useReading"), onPress: onUseReading }]}
        />
      )}
      <PaperFiles paper={paper} />
      <Card>
        <ParentField parent={parent} capability="edit" spansWorkspaces onChange={followParent} />
        <DocumentFields
          parent={parent}
          currency={values.currency || undefined}
          suggestions={reading}
          nameHint={t("papers.nameHint", { name: proposedName })}
        />
        {Boolean(values.currency) && <CurrencyField hint={t("papers.currencyHint")} />}
      </Card>
      {parent && (
        <Section title={t("papers.additions")}>
          <Card>
            <AdditionFields parent={parent} />
            {notice}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

/** A reading that arrives while the user types restarts the form only when they ask for it. */
function FilePaper({ row: paper }) {
  const [reading, setReading] = useState(paper.reading ?? EMPTY_READING);
  return (
    <FilingForm
      key={reading.text}
      {...{ paper, reading }}
      onUseReading={() => setReading(paper.reading)}
    />
  );
}

export default withRecord("papers", FilePaper);
