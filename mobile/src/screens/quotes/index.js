import ApproveQuote from "./ApproveQuote";
import DeclinedQuoteNotice from "./DeclinedQuoteNotice";
import JobQuotes from "./JobQuotes";
import Quote from "./Quote";
import QuoteEditor from "./QuoteEditor";
import QuoteRow from "./QuoteRow";
import Quotes, { PendingQuotes } from "./Quotes";

export default {
  screens: {
    JobQuote: { component: QuoteEditor, path: "jobs/:id/quote" },
    Quote: { component: Quote, path: "quotes/:id" },
    ApproveQuote: { component: ApproveQuote, path: "quotes/:id/approve" },
    Quotes: { component: Quotes, path: "businesses/:id/quotes" },
  },
  slots: {
    jobFollowUps: [DeclinedQuoteNotice],
    jobQuotes: [JobQuotes],
    firmSections: [PendingQuotes],
    searchSources: [
      { table: "quotes", Row: QuoteRow, screen: "Quote", excerptFields: ["declineReason"] },
    ],
    recordKinds: [
      {
        key: "quotes",
        find: (view, { scopes }) => view.find("quotes", { scope: scopes }),
        dateOf: ({ createdAt }) => createdAt,
        textOf: ({ number, content }) => [number, content.customer.name, content.problem],
        Row: QuoteRow,
        Detail: Quote,
        screen: "Quote",
      },
    ],
  },
};
