import { createWording } from "../../../templates/wording.js";

const VISIT_TIME = {
  weekday: "short",
  month: "short",
  day: "numeric",
  hour: "numeric",
  minute: "2-digit",
};

const wording = createWording({
  en: {
    roles: { owner: "The landlord", maintainer: "A maintainer", tenant: "The tenant" },
    someone: "Someone",
    reported: "Reported by {{author}}",
    reply: "{{author}} replied",
    urgency: {
      emergency: "{{author}} marked it an emergency",
      urgent: "{{author}} marked it urgent",
      normal: "{{author}} marked it not urgent",
    },
    requested: "Service was requested",
    visit: "{{visitor}} will look at it",
    timedVisit: "{{visitor}} is coming {{time}}",
    visitCancelled: "{{visitor}} is no longer coming",
    resolved: "Resolved",
    reopened: "Reopened",
    reopenedBy: "{{author}} reopened it",
  },
  ar: {
    roles: { owner: "المؤجّر", maintainer: "مسؤول الصيانة", tenant: "المستأجر" },
    someone: "أحد الأشخاص",
    reported: "بلاغ من {{author}}",
    reply: "ردّ من {{author}}",
    urgency: {
      emergency: "صُنّف طارئًا من قِبل {{author}}",
      urgent: "صُنّف عاجلًا من قِبل {{author}}",
      normal: "صُنّف غير عاجل من قِبل {{author}}",
    },
    requested: "طُلبت الصيانة",
    visit: "أُسند إلى {{visitor}}",
    timedVisit: "زيارة {{visitor}}: {{time}}",
    visitCancelled: "أُلغيت زيارة {{visitor}}",
    resolved: "تم الحل",
    reopened: "أُعيد فتحه",
    reopenedBy: "أُعيد فتحه من قِبل {{author}}",
  },
});

const getSentenceKey = ({ kind, urgency, scheduledAt, authorRole }) => {
  if (kind === "urgency") return `urgency.${urgency}`;
  if (kind === "visit" && scheduledAt) return "timedVisit";
  return kind === "reopened" && authorRole ? "reopenedBy" : kind;
};

/** Returns the sentence for an entry of `buildTimeline`, as a screen, a notice and a mail say it. */
export const describeStep = (step, { locale, timeZone }) => {
  const t = wording(locale);
  const { authorName, authorRole, visitorName, scheduledAt } = step;
  return t(getSentenceKey(step), {
    author: authorName ?? (authorRole && t(`roles.${authorRole}`)),
    visitor: visitorName ?? t("someone"),
    time: scheduledAt && new Date(scheduledAt).toLocaleString(locale, { ...VISIT_TIME, timeZone }),
  });
};
