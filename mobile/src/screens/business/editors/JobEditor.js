import { useNavigation } from "@react-navigation/native";
import { getFirstVisitId } from "@tendbook/domain/features/visits/visits.js";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Common";
import { SelectField, TextField, useRecordForm } from "../../../components/Fields";
import { FormScreen, Missing } from "../../../components/Page";
import VisitFields from "../../../components/Visits/VisitFields";
import { useClient, useRecords, useRow } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { joinDetails } from "../../../hooks/useFormat";
import { selectSiteItems, selectSites } from "../../../selectors/business";
import ChecklistField from "./ChecklistField";
import CustomerChoice from "./CustomerChoice";
import {
  addingRequests,
  BLANK_JOB,
  editingRequest,
  firstSiteId,
  likelyItemIds,
  NEW_CUSTOMER,
  startOfJob,
  valuesOfJob,
} from "./jobForm";
import PricingFields from "./PricingFields";
import WarrantyField from "./WarrantyField";

/** At a site with more equipment than this, it is searched for on the job's own screen. */
const MOST_TICKED = 12;

const NO_PARAMS = {};

/** Who and what the job is for. Only a new job's customer can be chosen, by the firm's `scope`. */
function RequestFields({ scope }) {
  const { t } = useTranslation();
  const { view } = useClient();
  const { setValue } = useFormContext();
  const sites = useRecords(selectSites, useWatch({ name: "customerId" }));
  const items = useRecords(selectSiteItems, useWatch({ name: "propertyId" }));
  const moveTo = (propertyId) => {
    setValue("propertyId", propertyId);
    setValue("itemIds", likelyItemIds(view, propertyId));
  };

  return (
    <Card>
      {scope && <CustomerChoice scope={scope} onChange={(id) => moveTo(firstSiteId(view, id))} />}
      {sites.length > 1 && (
        <SelectField
          name="propertyId"
          label={t("customer.site")}
          options={sites.map(({ id, name, address }) => ({
            value: id,
            label: joinDetails(name, address),
          }))}
          onChange={moveTo}
        />
      )}
      {items.length <= MOST_TICKED && (
        <ChecklistField
          name="itemIds"
          label={t("tabs.Equipment")}
          options={items.map(({ id, name, brand, room }) => ({
            id,
            title: name,
            subtitle: joinDetails(brand, room),
          }))}
        />
      )}
      <TextField
        name="problem"
        kind="multiline"
        label={t("job.problem")}
        placeholder={t("job.problemExample")}
      />
    </Card>
  );
}

function FirstVisitFields(props) {
  const [customerId, typedEmail] = useWatch({ name: ["customerId", "email"] });
  const customer = useRow("customers", customerId);
  return (
    <VisitFields email={customerId === NEW_CUSTOMER ? typedEmail : customer?.email} {...props} />
  );
}

function NewJob({ start }) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const form = useRecordForm("newJob", BLANK_JOB, start.values);
  return (
    <FormScreen
      form={form}
      title={t("job.add")}
      onSave={(values) => client.runAll(addingRequests(t, start, values))}
      onSaved={(rows) => navigation.replace("Job", { id: rows.at(-1).id })}
    >
      <RequestFields scope={start.business.scope} />
      <FirstVisitFields scope={start.business.scope} />
    </FormScreen>
  );
}

function EditJob({ job }) {
  const { t } = useTranslation();
  const client = useClient();
  const business = useRow("businesses", job.businessId);
  const [opened] = useState(job);
  const form = useRecordForm("editJob", BLANK_JOB, valuesOfJob(opened));
  return (
    <FormScreen
      form={form}
      title={t("job.edit")}
      onSave={(...typed) => client.runAll([editingRequest(opened, ...typed)])}
    >
      {!job.furtherVisits?.length && (
        <FirstVisitFields scope={job.scope} visitId={getFirstVisitId(job)} />
      )}
      <RequestFields />
      <Card>
        <WarrantyField
          name="workWarrantyMonths"
          label={t("jobWarranty.work")}
          hint={t("jobWarranty.workHint")}
          defaultMonths={business?.workWarrantyMonths}
        />
        <PricingFields hint={t("job.pricingHint")} />
      </Card>
    </FormScreen>
  );
}

/** Edits the job `id`, or adds one, perhaps for a `taskId`, `itemId`, `propertyId` or `customerId`. */
export default function JobEditor({ route: { params = NO_PARAMS } }) {
  const job = useRow("jobs", params.id);
  const start = useRecords(startOfJob, params, useWorkspace().workspace.id);
  if (job) return <EditJob job={job} />;
  return !params.id && start.business ? <NewJob start={start} /> : <Missing />;
}
