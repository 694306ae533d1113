import { useNavigation } from "@react-navigation/native";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RowCard } from "../../../components/Cards";
import { Banner, Card, Loading, Notice, Row, Section } from "../../../components/Common";
import { Screen } from "../../../components/Page";
import { useRecords, useRow, useViewer } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useLayout } from "../../../hooks/useLayout";
import { openTab } from "../../../navigation/tabs";
import { selectCustomerCount, selectReportJobLists } from "../../../selectors/business";
import JobRow from "../jobs/JobRow";
import { useIsAdmin, useStartupJobLists } from "../useFirm";
import Queues from "./Queues";
import TeamRow from "./TeamRow";
import { WeekLink, WeekSection } from "./Week";

/** In a narrower window, a second column would leave the week no room for addresses. */
const MIN_TWO_COLUMN_WIDTH = 1240;
const MAX_CONTENT_WIDTH = 1400;

/** Mails and public pages tell customers to contact the firm. */
const hasContactDetails = ({ address, phone, email }) => Boolean(address && (phone || email));

function Glimpse({ title, rows, most = 4, onSeeAll }) {
  const { t } = useTranslation();
  if (!rows.length) return null;
  return (
    <Section title={title} action={{ label: t("common.seeAll"), onPress: onSeeAll }}>
      <RowCard rows={rows.slice(0, most)} Row={JobRow} />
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

function AllQueues({ scope, lists, ...props }) {
  const reportLists = useRecords(selectReportJobLists, scope);
  return <Queues lists={{ ...lists, ...reportLists }} {...props} />;
}

/** It reads every customer, so in a large firm it shows after the jobs. */
function FirmLinks({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useRecords(selectCustomerCount, business.scope);
  return (
    <Card rows>
      <Row
        icon="account-group-outline"
        title={t("tabs.Customers")}
        subtitle={t("customer.count", { count })}
        onPress={() => openTab(navigation, "Customers")}
      />
      <TeamRow business={business} />
    </Card>
  );
}

function Dashboard({ business, notices, workspaceList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wide } = useLayout();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const { id, scope } = business;
  const isAdmin = useIsAdmin(business);
  const lists = useStartupJobLists(scope);

  const today = isAdmin ? lists.today : lists.mineToday;
  const later = isAdmin ? [] : lists.mine.filter((job) => !today.includes(job));
  const openList = (list) => openTab(navigation, "Jobs", { list });
  const queueProps = { title: !isAdmin && t("firm.wholeFirm"), lists, onOpen: openList };
  const queues = (
    <Suspense fallback={<Queues {...queueProps} />}>
      <AllQueues scope={scope} {...queueProps} />
    </Suspense>
  );
  const editProfile = {
    label: t("firm.edit"),
    onPress: () => navigation.navigate("BusinessEditor", { id }),
  };
  const allNotices = (
    <>
      {notices}
      {isAdmin && !hasContactDetails(business) && (
        <Notice
          title={t("firm.setUp")}
          message={t("firm.setUpHelp", { context: business.address && "contact" })}
          actions={[editProfile]}
        />
      )}
    </>
  );
  const sections = (
    <Suspense fallback={<Loading />}>
      <Slot name="homeSections" />
      <Slot name="homeToDos" />
      <Slot name="firmSections" business={business} />
      <FirmLinks business={business} />
      {workspaceList}
    </Suspense>
  );
  const fab = { label: t("job.add"), onPress: () => navigation.navigate("JobEditor") };

  if (hasTwoColumns) {
    return (
      <Screen fab={fab} maxWidth={MAX_CONTENT_WIDTH}>
        <View style={styles.columns}>
          <View style={styles.main}>
            {allNotices}
            {queues}
            <WeekSection business={business} />
          </View>
          <View style={styles.side}>
            <Greeting jobs={today} />
            {sections}
          </View>
        </View>
      </Screen>
    );
  }
  return (
    <Screen fab={fab}>
      <Greeting jobs={today} />
      {allNotices}
      {isAdmin && queues}
      {wide ? (
        <WeekSection business={business} />
      ) : (
        <>
          <Glimpse
            title={t(isAdmin ? "firm.today" : "firm.yourToday")}
            rows={today}
            most={8}
            onSeeAll={() => openList(isAdmin ? "today" : "mine")}
          />
          {lists.open.length > 0 && <WeekLink business={business} />}
        </>
      )}
      <Glimpse title={t("firm.yourOthers")} rows={later} onSeeAll={() => openList("mine")} />
      {!isAdmin && queues}
      {sections}
    </Screen>
  );
}

export default function FirmOverview(props) {
  const business = useRow("businesses", useWorkspace().workspace.id);
  return business && <Dashboard business={business} {...props} />;
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", alignItems: "flex-start", gap: 16 },
  main: { flex: 1, gap: 16 },
  side: { width: 340, gap: 16 },
});
