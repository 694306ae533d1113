import { resource } from "./resource.js";

export default resource("/contacts", "contacts", {
  add: "addContact",
  edit: "editContact",
  remove: "deleteContact",
});
