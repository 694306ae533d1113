import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "{{invitedByName}} invited you to {{scopeName}} on Tendbook",
    owner: "You get full access: you can see and change its equipment, documents and maintenance.",
    tenant:
      "As a tenant you can see what your landlord shares, and keep private records of your own.",
    maintainer: "As a maintainer you can see its equipment, tasks and problems, and log your work.",
    viewer: "As a viewer you can see its records, but not change them.",
    admin: "As an admin you can manage its team, customers and jobs.",
    technician: "As a technician you can see its customers and work its jobs.",
    how: "Sign in with {{- inviteEmail}} to accept or decline.",
    open: "Open Tendbook",
  },
  ar: {
    subject: "دعاك {{invitedByName}} إلى {{scopeName}} في Tendbook",
    owner: "ستكون لك صلاحية كاملة: يمكنك الاطلاع على المعدات والمستندات والصيانة وتعديلها.",
    tenant: "بصفتك مستأجرًا يمكنك الاطلاع على ما يشاركه المؤجر والاحتفاظ بسجلاتك الخاصة.",
    maintainer: "بصفتك مسؤول صيانة يمكنك الاطلاع على المعدات والمهام والمشكلات وتسجيل عملك.",
    viewer: "بصفتك مطّلعًا يمكنك الاطلاع على السجلات دون تعديلها.",
    admin: "بصفتك مديرًا يمكنك إدارة الفريق والعملاء والأعمال.",
    technician: "بصفتك فنيًا يمكنك الاطلاع على العملاء وتنفيذ الأعمال.",
    how: "سجّل الدخول بالعنوان {{- inviteEmail}} للقبول أو الرفض.",
    open: "افتح Tendbook",
  },
});

export const invitationMail = ({ membership, language, url }) => {
  const t = wording(language);
  const { invitedByName, scopeName, inviteEmail, role } = membership;
  return mailLayout({
    language,
    subject: t("subject", { invitedByName, scopeName }),
    paragraphs: [t(role), t("how", { inviteEmail })],
    action: { label: t("open"), url },
  });
};
