import { mailBuyer, mailOwner } from "../../services/handovers/handovers.js";

export default {
  listeners: { handoverOffered: { mailBuyer }, handoverMoved: { mailOwner } },
};
