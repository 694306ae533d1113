import { mailBuyer, mailOwner } from "../../services/handovers.js";

export default {
  listeners: { handoverOffered: { mailBuyer }, handoverMoved: { mailOwner } },
};
