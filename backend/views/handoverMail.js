import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    waiting: {
      subject: "{{sellerName}} is handing you the records of {{propertyName}}",
      text: "Its equipment, manuals, warranties, maintenance plans and history are waiting for you. Sign in with {{- buyerEmail}} to look them over, then accept or decline.",
    },
    offered: {
      subject: "{{propertyName}} is offered to {{buyerEmail}}",
      text: "{{sellerName}} offered its records to the buyer. Nothing changes until they accept, and until then any owner can withdraw the offer.",
    },
    accepted: {
      subject: "{{propertyName}} has been handed over",
      text: "{{buyerEmail}} accepted its records. You keep a read-only copy of everything. Its share links, invitations, tenancies and reminders have ended.",
    },
    declined: {
      subject: "{{buyerEmail}} declined the records of {{propertyName}}",
      text: "Nothing was handed over. The home and its records are yours as before.",
    },
    open: "Open Tendbook",
  },
  ar: {
    waiting: {
      subject: "يسلّمك {{sellerName}} سجلات {{propertyName}}",
      text: "معداته وأدلتها وضماناتها وخطط صيانتها وسجلها في انتظارك. سجّل الدخول بالعنوان {{- buyerEmail}} للاطلاع عليها ثم القبول أو الرفض.",
    },
    offered: {
      subject: "عُرضت سجلات {{propertyName}} على {{buyerEmail}}",
      text: "عرض {{sellerName}} السجلات على المشتري. لن يتغير شيء حتى يقبلها، ويمكن لأي مالك سحب العرض قبل ذلك.",
    },
    accepted: {
      subject: "تم تسليم {{propertyName}}",
      text: "قبل {{buyerEmail}} السجلات. تحتفظ بنسخة للقراءة فقط من كل شيء، وقد انتهت روابط المشاركة والدعوات والإيجارات والتذكيرات.",
    },
    declined: {
      subject: "رفض {{buyerEmail}} سجلات {{propertyName}}",
      text: "لم يُسلَّم شيء. المنزل وسجلاته لك كما كانت.",
    },
    open: "افتح Tendbook",
  },
});

/** `news` is "waiting" for the buyer, and the handover's status for an owner. */
export const handoverMail = ({ handover, news, language, url }) => {
  const t = wording(language);
  const { sellerName, propertyName, buyerEmail } = handover;
  const names = { sellerName, propertyName, buyerEmail };
  return mailLayout({
    language,
    subject: t(`${news}.subject`, names),
    paragraphs: [t(`${news}.text`, names)],
    action: { label: t("open"), url },
  });
};
