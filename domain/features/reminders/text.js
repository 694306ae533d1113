import { joinWithDots } from "../../templates/bidi.js";
import { formatFor } from "../../templates/format.js";
import { createWording } from "../../templates/wording.js";
import { abridgeText } from "../../utils/abridgeText.js";
import { groupBy } from "../../utils/lists.js";
import { formatUnit } from "../rentals/formatUnit.js";
import { getUrgency } from "../rentals/problemTimeline.js";
import { describeStep } from "../rentals/templates/problemSteps.js";

const MAX_SUMMARY_TITLES = 3;

const wording = createWording({
  en: {
    due: "Due {{date}}",
    dueToday: "Due today",
    wasDue: "Was due {{date}}",
    warranty: "Warranty ending",
    workWarranty: "Warranty on work ending",
    ends: "Ends {{date}}",
    invited: "{{invitedByName}} invited you to {{scopeName}}",
    job: "New job: {{customer}}",
    answered: "{{customer}} asks for a service",
    visit: "New visit time: {{customer}}",
    problem: {
      normal: "Problem reported: {{description}}",
      urgent: "Urgent problem: {{description}}",
      emergency: "Emergency: {{description}}",
    },
    taskReport: {
      pending: "{{name}} says that a task is done",
      accepted: "Your landlord accepted the work",
      declined: "Your landlord did not accept the work",
    },
    signed: "{{signerName}} signed for {{total}}",
    resolved: "Resolved: {{description}}",
    handover: "{{sellerName}} offers you the records of {{propertyName}}",
    quote: {
      approved: "{{name}} approved quote {{number}}",
      declined: "{{name}} declined quote {{number}}",
    },
    withdrawn: "{{customer}} withdrew their request",
    request: {
      sent: "{{name}} has no visit booked now",
      booked: "{{name}} booked your visit",
      submitted: "{{name}} sent their work for your approval",
      done: "{{name}} has done the work",
      declined: "{{name}} cannot take your request",
    },
    answer: "Waiting for your answer",
    several: "{{number}} things need your attention",
  },
  ar: {
    due: "الموعد {{date}}",
    dueToday: "الموعد اليوم",
    wasDue: "كان الموعد {{date}}",
    warranty: "ضمان يوشك على الانتهاء",
    workWarranty: "ضمان عمل يوشك على الانتهاء",
    ends: "ينتهي في {{date}}",
    invited: "دعاك {{invitedByName}} إلى {{scopeName}}",
    job: "عمل جديد: {{customer}}",
    answered: "طلب صيانة من {{customer}}",
    visit: "موعد زيارة جديد: {{customer}}",
    problem: {
      normal: "بلاغ عن مشكلة: {{description}}",
      urgent: "مشكلة عاجلة: {{description}}",
      emergency: "حالة طارئة: {{description}}",
    },
    taskReport: {
      pending: "بلاغ من {{name}} بإنجاز مهمة",
      accepted: "قبل المؤجّر العمل",
      declined: "لم يقبل المؤجّر العمل",
    },
    signed: "وقّع {{signerName}} على {{total}}",
    resolved: "تم الحل: {{description}}",
    handover: "يعرض عليك {{sellerName}} سجلات {{propertyName}}",
    quote: {
      approved: "وافق {{name}} على عرض السعر {{number}}",
      declined: "رفض {{name}} عرض السعر {{number}}",
    },
    withdrawn: "سُحب طلب {{customer}}",
    request: {
      sent: "لا زيارة محجوزة الآن لدى {{name}}",
      booked: "حُجزت زيارتك لدى {{name}}",
      submitted: "عمل {{name}} بانتظار موافقتك",
      done: "اكتمل عمل {{name}}",
      declined: "اعتذار عن طلبك من {{name}}",
    },
    answer: "بانتظار ردّك",
    several: "أمور تحتاج إلى انتباهك: {{number}}",
  },
});

/** What a record is about and where that stands, as in "Furnace · Alder Street · Unit 2". */
export const placeOf = (record, view, locale) => {
  const item = view.get("items", record.itemId);
  const unit = view.get("units", record.unitId ?? item?.unitId);
  const property = view.get("properties", record.propertyId ?? (item ?? unit)?.propertyId);
  return joinWithDots([item?.name, property?.name, unit && formatUnit(unit.label, locale)], locale);
};

const ofTask = ({ title, nextDueDate }, { t, format, place, today }) => {
  const tense = nextDueDate === today ? "dueToday" : nextDueDate < today ? "wasDue" : "due";
  return { title, details: [t(tense, { date: format.date(nextDueDate) }), place] };
};

const ofProblem =
  (sentence) =>
  ({ description }, { t, place }) => ({
    title: t(sentence, { description: abridgeText(description) }),
    details: [place],
  });

const ofProblemStep = (step, { view, locale, timeZone }) => {
  const problem = view.get("problems", step.problemId);
  return {
    title: describeStep(step, { locale, timeZone }),
    details: [step.text && abridgeText(step.text), problem && abridgeText(problem.description)],
  };
};

/** A tenant no longer sees a one-off task once it is done, so the notice stands without its title. */
const ofTaskReport = ({ status, reporterName, taskId }, { t, view, place }) => ({
  title: t(`taskReport.${status}`, { name: reporterName }),
  details: [view.get("tasks", taskId)?.title, place],
});

const ofJob =
  (sentence) =>
  ({ customerId, problem }, { t, view, place }) => ({
    title: t(sentence, { customer: view.get("customers", customerId)?.name }),
    details: [problem && abridgeText(problem), place],
  });

const TEXTS = {
  taskSoon: ofTask,
  taskDue: ofTask,
  warrantyEnding: (warranty, { t, format, place }) => ({
    title: t(warranty.coversWork ? "workWarranty" : "warranty"),
    details: [t("ends", { date: format.dateOf(warranty, "endDate") }), place],
  }),
  invited: ({ invitedByName, scopeName }, { t }) => ({
    title: t("invited", { invitedByName, scopeName }),
    details: [t("answer")],
  }),
  jobAssigned: ofJob("job"),
  visitChanged: ofJob("visit"),
  reminderAnswered: ofJob("answered"),
  serviceRequested: ofJob("answered"),
  requestWithdrawn: ofJob("withdrawn"),
  requestAnswered: ({ status, recipientName, email, description }, { t, place }) => ({
    title: t(`request.${status}`, { name: recipientName ?? email }),
    details: [abridgeText(description), place],
  }),
  jobSigned: ({ signerName, total, currency, problem }, { t, format, place }) => ({
    title: t("signed", { signerName, total: format.money(total, currency) }),
    details: [problem && abridgeText(problem), place],
  }),
  problemReported: (problem, context) =>
    ofProblem(`problem.${getUrgency(problem)}`)(problem, context),
  problemResolved: ofProblem("resolved"),
  problemStep: ofProblemStep,
  taskReported: ofTaskReport,
  taskReportAnswered: ofTaskReport,
  quoteAnswered: ({ status, number, declineReason, content }, { t, format }) => ({
    title: t(`quote.${status}`, { name: content.customer.name, number }),
    details: [
      format.money(content.totals.total, content.currency),
      abridgeText(declineReason ?? content.problem ?? ""),
    ],
  }),
  handoverOffered: ({ sellerName, propertyName }, { t }) => ({
    title: t("handover", { sellerName, propertyName }),
    details: [t("answer")],
  }),
};

/** A notice's or reminder's `{ title, body }`. Without a `today`, it reads true on any day. */
export const textOf = ({ kind, record }, view, { locale, timeZone, today = "" }) => {
  const { title, details } = TEXTS[kind](record, {
    t: wording(locale),
    format: formatFor(locale),
    place: placeOf(record, view, locale),
    locale,
    timeZone,
    today,
    view,
  });
  return { title, body: joinWithDots(details, locale) };
};

/** Returns one `{ title, body }` with the count of `reminders` and their first distinct titles. */
export const summarizeReminders = (reminders, view, locale) => {
  // Copied plans repeat one task title in every unit.
  const groups = [...groupBy(reminders, ({ kind, record }) => record.title ?? kind).values()];
  const titles = groups
    .slice(0, MAX_SUMMARY_TITLES)
    .map(([reminder]) => textOf(reminder, view, { locale }).title);
  return {
    title: wording(locale)("several", { number: formatFor(locale).number(reminders.length) }),
    body: joinWithDots([...titles, groups.length > titles.length && "…"], locale),
  };
};
