import { journalAccessChanges } from "../../services/backups/accessJournal.js";

export default { listeners: { accessChanged: { journalAccessChanges } } };
