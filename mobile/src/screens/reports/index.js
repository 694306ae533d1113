import Delivery from "./Delivery";
import EntryReportCard from "./EntryReportCard";
import ReportDelivery from "./ReportDelivery";
import SharePdfButton from "./SharePdfButton";
import VoidNoticeStatus from "./VoidNoticeStatus";
import WaitingReports from "./WaitingReports";

export default {
  screens: { Delivery: { component: Delivery, path: "deliveries/:id" } },
  slots: {
    homeNotices: [WaitingReports],
    entryCards: [EntryReportCard],
    jobReportNotices: [ReportDelivery],
    reportActions: [VoidNoticeStatus, SharePdfButton],
  },
};
