import { useNavigation } from "@react-navigation/native";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../../components/Cards";
import { Banner, Card, Loading, Notice, Row, Section } from "../../../components/Common";
import { Screen } from "../../../components/Page";
import { useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useToday } from "../../../hooks/useToday";
import { openTab } from "../../../navigation/tabs";
import { selectCustomerCount, selectStartupJobLists } from "../../../selectors/business";
import JobRow from "../jobs/JobRow";
import { useIsAdmin, useJobLists, useMaintenanceDue } from "../useFirm";
import { DueRow } from "./MaintenanceDue";
import Queues from "./Queues";
import TeamRow from "./TeamRow";

function Glimpse({ title, rows, Row: Part = JobRow, most = 4, onSeeAll }) {
  const { t } = useTranslation();
  if (!rows.length) return null;
  return (
    <Section title={title} action={{ label: t("common.seeAll"), onPress: onSeeAll }}>
      <RowCard rows={rows.slice(0, most)} Row={Part} />
    </Section>
  );
}

function Greeting({ jobs }) {
  const { t } = useTranslation();
  const { displayName } = useViewer().user;
  const done = jobs.filter(({ completedDate }) => completedDate).length;
  return (
    <Banner
      eyebrow={displayName && t("home.hello", { name: displayName })}
      title={jobs.length ? t("firm.jobsToday", { count: jobs.length }) : t("firm.freeDay")}
      message={done > 0 && t("firm.doneSoFar", { count: done })}
    />
  );
}

function AllQueues({ scope, onOpen }) {
  return <Queues lists={useJobLists(scope)} onOpen={onOpen} />;
}

/** It reads every customer and task, so in a large firm it shows after the jobs. */
function CustomerSummary({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, scope } = business;
  const due = useMaintenanceDue(scope);
  const customers = useRecords(selectCustomerCount, scope);
  return (
    <>
      <Glimpse
        title={t("firm.due")}
        rows={due}
        Row={DueRow}
        onSeeAll={() => navigation.navigate("MaintenanceDue", { id })}
      />
      <Card rows>
        <Row
          icon="account-group-outline"
          title={t("tabs.Customers")}
          subtitle={t("customer.count", { count: customers })}
          onPress={() => openTab(navigation, "Customers")}
        />
        <TeamRow business={business} />
      </Card>
    </>
  );
}

function Dashboard({ business, notices, workspaceList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useViewer();
  const { id, scope } = business;
  const isAdmin = useIsAdmin(business);
  const lists = useRecords(selectStartupJobLists, scope, user.id, useToday());

  const today = lists.today.filter(({ technicianId }) => isAdmin || technicianId === user.id);
  const later = isAdmin ? [] : lists.mine.filter((job) => !today.includes(job));
  const openList = (list) => openTab(navigation, "Jobs", { list });
  const queues = (
    <Suspense fallback={<Queues lists={lists} onOpen={openList} />}>
      <AllQueues scope={scope} onOpen={openList} />
    </Suspense>
  );
  const editProfile = {
    label: t("firm.edit"),
    onPress: () => navigation.navigate("BusinessEditor", { id }),
  };

  return (
    <Screen fab={{ label: t("job.add"), onPress: () => navigation.navigate("JobEditor") }}>
      <Greeting jobs={today} />
      {notices}
      {isAdmin && !business.address && (
        <Notice title={t("firm.setUp")} message={t("firm.setUpHelp")} actions={[editProfile]} />
      )}
      {isAdmin && queues}
      <Glimpse
        title={t(isAdmin ? "firm.today" : "firm.yourToday")}
        rows={today}
        most={8}
        onSeeAll={() => openList(isAdmin ? "today" : "mine")}
      />
      <Glimpse title={t("firm.yourOthers")} rows={later} onSeeAll={() => openList("mine")} />
      {!isAdmin && <Section title={t("firm.wholeFirm")}>{queues}</Section>}
      <Suspense fallback={<Loading />}>
        <Slot name="homeSections" />
        <CustomerSummary business={business} />
        {workspaceList}
      </Suspense>
    </Screen>
  );
}

export default function FirmOverview(props) {
  const business = useRow("businesses", useWorkspace().workspace.id);
  return business && <Dashboard business={business} {...props} />;
}
