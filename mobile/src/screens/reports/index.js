import Delivery from "./Delivery";
import ReportDelivery from "./ReportDelivery";
import SharePdfButton from "./SharePdfButton";
import VoidNoticeStatus from "./VoidNoticeStatus";
import WaitingReports from "./WaitingReports";

export default {
  screens: { Delivery: { component: Delivery, path: "deliveries/:id" } },
  slots: {
    homeNotices: [WaitingReports],
    jobReportNotices: [ReportDelivery],
    reportActions: [VoidNoticeStatus, SharePdfButton],
  },
};
