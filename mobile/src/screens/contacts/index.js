import Contact from "./Contact";
import ContactEditor from "./ContactEditor";
import ContactRow from "./ContactRow";
import Contacts from "./Contacts";
import { ContactsLink, EntryContactCard } from "./entryPoints";
import WhomToCall from "./WhomToCall";

export default {
  screens: {
    Contacts: { component: Contacts, path: "workspaces/:id/contacts" },
    Contact: { component: Contact, path: "contacts/:id" },
    ContactEditor: { component: ContactEditor, path: "edit/contact" },
  },
  slots: {
    itemSections: [WhomToCall],
    entryCards: [EntryContactCard],
    moreLinks: [ContactsLink],
    searchSources: [{ table: "contacts", Row: ContactRow, screen: "Contact" }],
  },
};
