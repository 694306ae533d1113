import { findOfItems } from "../../selectors/equipment";
import AskForService from "./AskForService";
import {
  AskAboutItemButton,
  BookAgainButton,
  ItemRequests,
  LastFirmCard,
  OpenRequests,
  ProblemRequests,
  TaskRequests,
} from "./entryPoints";
import { JobAddressNotice, JobRequestNotice, JobRequestSection } from "./JobRequest";
import RequestRow from "./RequestRow";
import { getRecipientName } from "./selectors";
import ServiceRequest from "./ServiceRequest";

export default {
  screens: {
    ServiceRequest: { component: ServiceRequest, path: "service-requests/:id" },
    AskForService: { component: AskForService, path: "ask-for-service" },
  },
  slots: {
    homeSections: [OpenRequests],
    homeToDos: [LastFirmCard],
    itemCards: [ItemRequests],
    itemSections: [AskAboutItemButton],
    entryCards: [BookAgainButton],
    taskControls: [TaskRequests],
    problemControls: [ProblemRequests],
    jobReportNotices: [JobRequestNotice, JobAddressNotice],
    jobItemSections: [JobRequestSection],
    searchSources: [
      { table: "serviceRequests", Row: RequestRow, excerptFields: ["preferredTimes"] },
    ],
    recordKinds: [
      {
        key: "serviceRequests",
        find: (view, { scopes }) => findOfItems(view, "serviceRequests", { scope: scopes }),
        dateOf: ({ createdAt }) => createdAt.slice(0, 10),
        textOf: (request) => [request.description, getRecipientName(request)],
        Row: RequestRow,
        Detail: ServiceRequest,
        screen: "ServiceRequest",
      },
    ],
  },
};
