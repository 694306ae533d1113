import { createWording } from "../../../templates/wording.js";

export const quoteWording = createWording({
  en: {
    quote: "Quote",
    notInvoice: "This is not an invoice.",
    validUntil: "Valid until {{date}}",
    work: "Proposed work",
    equipment: "Equipment",
    note: "Notes",
    unanswered: "Not approved yet",
    withdrawn: "This quote was withdrawn.",
    approved: "Approved by",
    declined: "Declined by",
    methods: {
      link: "Answered remotely, by link",
      device: "Signed in person",
      staff: "Recorded by the firm, with no signature",
    },
  },
  ar: {
    quote: "عرض سعر",
    notInvoice: "هذا ليس فاتورة.",
    validUntil: "صالح حتى {{date}}",
    work: "العمل المقترح",
    equipment: "المعدات",
    note: "ملاحظات",
    unanswered: "لم تتم الموافقة بعد",
    withdrawn: "سُحب عرض السعر هذا.",
    approved: "وافق عليه",
    declined: "رفضه",
    methods: {
      link: "جاء الردّ عن بُعد عبر رابط",
      device: "وُقّع حضوريًا",
      staff: "سجّلته الشركة دون توقيع",
    },
  },
});
