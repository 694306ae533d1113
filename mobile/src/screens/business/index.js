import Customer from "./customers/Customer";
import CustomerEditor from "./customers/CustomerEditor";
import CustomerRow from "./customers/CustomerRow";
import Customers from "./customers/Customers";
import PlaceRow from "./customers/PlaceRow";
import JobEditor from "./editors/JobEditor";
import LineEditor from "./editors/LineEditor";
import NoteEditor from "./editors/NoteEditor";
import WorkEditor from "./editors/WorkEditor";
import Business from "./firm/Business";
import BusinessEditor from "./firm/BusinessEditor";
import FirmOverview from "./firm/FirmOverview";
import Week from "./firm/Week";
import Job from "./job/Job";
import JobLines from "./job/JobLines";
import { withJobFile } from "./job/withJobFile";
import JobRow from "./jobs/JobRow";
import Jobs from "./jobs/Jobs";
import { BusinessLink, EntryJobLink, ItemJobLink, SiteLinks } from "./links";
import InvoiceRow from "./report/InvoiceRow";
import JobReport, { Invoice } from "./report/JobReport";
import SignJob from "./report/SignJob";
import VisitFiles from "./VisitFiles";

const JOB_PART_SOURCE = { group: "jobs", idField: "jobId" };

export default {
  tabs: {
    Jobs: { component: Jobs, path: "jobs", icon: "clipboard-text-outline" },
    Customers: { component: Customers, path: "customers", icon: "account-group-outline" },
  },
  screens: {
    Business: { component: Business, path: "businesses/:id" },
    BusinessEditor: { component: BusinessEditor, path: "edit/business" },
    Week: { component: Week, path: "businesses/:id/week" },
    Customer: { component: Customer, path: "customers/:id" },
    CustomerEditor: { component: CustomerEditor, path: "edit/customer" },
    Job: { component: Job, path: "jobs/:id" },
    JobEditor: { component: JobEditor, path: "edit/job" },
    JobLineEditor: { component: LineEditor, path: "edit/job-line" },
    JobNoteEditor: { component: NoteEditor, path: "edit/job-note" },
    JobWorkEditor: { component: WorkEditor, path: "edit/job-work" },
    JobReport: { component: JobReport, path: "jobs/:id/report" },
    SignJob: { component: SignJob, path: "jobs/:id/sign" },
    Invoice: { component: Invoice, path: "invoices/:id" },
  },
  slots: {
    background: [VisitFiles],
    overviews: [{ kinds: ["business"], Overview: FirmOverview }],
    moreLinks: [BusinessLink],
    propertyLinks: [SiteLinks],
    itemLinks: [ItemJobLink],
    entryCards: [EntryJobLink],
    quoteLines: [withJobFile(JobLines)],
    recordKinds: [
      {
        key: "invoices",
        find: (view, { scopes }) => view.find("invoices", { scope: scopes }),
        dateOf: ({ createdAt, number }) => createdAt + number,
        textOf: ({ number, content }) => [number, content.customer.name],
        Row: InvoiceRow,
        Detail: Invoice,
        screen: "Invoice",
      },
    ],
    searchSources: [
      {
        table: "customers",
        Row: CustomerRow,
        screen: "Customer",
        excerptFields: ["email", "billingAddress", "notes"],
      },
      {
        table: "properties",
        Row: PlaceRow,
        screen: "Property",
        excerptFields: ["landlordName", "emergencyPhone"],
      },
      { table: "jobs", Row: JobRow, screen: "Job", excerptFields: ["invoiceNumber", "notes"] },
      { ...JOB_PART_SOURCE, table: "jobWork", excerptFields: ["summary"] },
      { ...JOB_PART_SOURCE, table: "jobNotes", excerptFields: ["text"] },
      { ...JOB_PART_SOURCE, table: "jobLines", excerptFields: ["description"] },
      { ...JOB_PART_SOURCE, table: "invoices", excerptFields: ["number"] },
    ],
  },
};
