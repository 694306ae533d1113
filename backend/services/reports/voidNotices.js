import { renderVoidNotice } from "../../views/reportMail.js";
import { createInvoiceComposer } from "./reportSheets.js";

/** Tells the customer not to pay an invoice that they were mailed. */
export const composeVoidNotice = createInvoiceComposer(renderVoidNotice);
