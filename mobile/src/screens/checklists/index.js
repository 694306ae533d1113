import AddChecklistButton from "./job/AddChecklistButton";
import AnswerEditor from "./job/AnswerEditor";
import JobChecklist from "./job/JobChecklist";
import JobChecklistRows, { JobChecklistHitRow } from "./job/JobChecklistRows";
import Recommendations from "./job/Recommendations";
import ChecklistEditor from "./library/ChecklistEditor";
import Checklists, { ChecklistRow, ChecklistsLink } from "./library/Checklists";
import EntryReadings from "./readings/EntryReadings";
import ItemReadings from "./readings/ItemReadings";

export default {
  screens: {
    Checklists: { component: Checklists, path: "businesses/:id/checklists" },
    ChecklistEditor: { component: ChecklistEditor, path: "edit/checklist" },
    JobChecklist: { component: JobChecklist, path: "job-checklists/:id" },
    AnswerEditor: { component: AnswerEditor, path: "job-checklists/:id/answer" },
  },
  slots: {
    moreLinks: [ChecklistsLink],
    jobItemRows: [JobChecklistRows],
    jobItemControls: [AddChecklistButton],
    jobItemSections: [Recommendations],
    itemSections: [ItemReadings],
    entryCards: [EntryReadings],
    searchSources: [
      { table: "checklists", Row: ChecklistRow, capability: "administer" },
      { table: "jobChecklists", Row: JobChecklistHitRow },
    ],
  },
};
