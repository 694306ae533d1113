import { buildLocale } from "@tendbook/domain/templates/format.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    booked: {
      subject: "Your visit from {{firm}} is booked",
      text: "Hello {{customer}}. {{firm}} will come on:",
    },
    changed: {
      subject: "Your visit from {{firm}} has changed",
      text: "Hello {{customer}}. {{firm}} will now come on:",
    },
    cancelled: {
      subject: "Your visit from {{firm}} is cancelled",
      text: "Hello {{customer}}.",
    },
    dropped: "{{firm}} will no longer come on:",
    address: "Address: {{address}}",
    call: "To arrange another time, call {{phone}}.",
    contact: "To arrange another time, contact {{firm}}.",
  },
  ar: {
    booked: { subject: "تم حجز زيارة {{firm}}", text: "مرحبًا {{customer}}. ستزورك {{firm}} في:" },
    changed: {
      subject: "تغيّر موعد زيارة {{firm}}",
      text: "مرحبًا {{customer}}. ستزورك {{firm}} الآن في:",
    },
    cancelled: { subject: "أُلغيت زيارة {{firm}}", text: "مرحبًا {{customer}}." },
    dropped: "لن تزورك {{firm}} في:",
    address: "العنوان: {{address}}",
    call: "لتحديد موعد آخر، اتصل بالرقم {{phone}}.",
    contact: "لتحديد موعد آخر، تواصل مع {{firm}}.",
  },
});

const DATE_AND_TIME = {
  weekday: "long",
  year: "numeric",
  month: "long",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
  timeZoneName: "short",
};

/** Takes the result of `compareVisitTimes`, with the `firm`, `customer` and `site` of the job. */
export const renderVisitMail = ({
  change,
  times,
  droppedTimes,
  language,
  timeZone,
  ...parties
}) => {
  const { firm, customer, site } = parties;
  const t = wording(language, firm.country);
  const format = new Intl.DateTimeFormat(buildLocale(language, firm.country), {
    ...DATE_AND_TIME,
    timeZone,
  });
  const formatTimes = (instants) =>
    instants.map((time) => format.format(new Date(time))).join("\n");
  const values = { firm: firm.name, customer: customer.name, phone: firm.phone };
  return mailLayout({
    language,
    firm,
    subject: t(`${change}.subject`, values),
    paragraphs: [
      t(`${change}.text`, values),
      formatTimes(times),
      ...(droppedTimes.length ? [t("dropped", values), formatTimes(droppedTimes)] : []),
      site?.address && t("address", { address: site.address }),
      t(firm.phone ? "call" : "contact", values),
    ].filter(Boolean),
  });
};
