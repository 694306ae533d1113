import { stageOf } from "@tendbook/domain/features/rentals/inspections.js";
import { isRenterInspection } from "@tendbook/domain/features/rentals/renterRecords.js";
import { createInspectionWording } from "@tendbook/domain/features/rentals/templates/inspectionWording.js";
import { unitName } from "@tendbook/domain/features/rentals/units.js";
import { formatFor } from "@tendbook/domain/templates/format.js";
import { mailLayout } from "./mailLayout.js";

const getWording = createInspectionWording({
  en: {
    signed: {
      check_in: "Signed check-in for {{place}}",
      check_out: "Signed check-out for {{place}}",
      check_in_renter: "Signed move-in record for {{place}}",
      check_out_renter: "Signed move-out record for {{place}}",
    },
    closed: {
      check_in: "Check-in for {{place}}: tenant did not sign",
      check_out: "Check-out for {{place}}: tenant did not sign",
    },
    stages: {
      locked: "Both parties have signed, so it can no longer be changed.",
      tenantUnsigned:
        "The tenant did not sign. The landlord has signed and closed it, so it can no longer be changed.",
      landlordUnsigned: "It is signed and dated, and can no longer be changed.",
    },
    kept: "It stays in your Records, also after the tenancy ends.",
    attached: "Your copy is attached.",
    tooLarge: "The PDF has too many photos to attach. Open the inspection to download it.",
    tooLargeByLink: "The PDF has too many photos to attach. Download it from your link to sign.",
    open: "Open the inspection",
    open_renter: "Open the record",
    toSign: {
      check_in: "Please sign the check-in for {{place}}",
      check_out: "Please sign the check-out for {{place}}",
      check_in_renter: "Move-in record for {{place}}, from {{name}}",
      check_out_renter: "Move-out record for {{place}}, from {{name}}",
    },
    intro:
      "{{name}} has recorded the condition of {{place}}. Please read it, and sign it if you agree. You then get a copy.",
    intro_renter:
      "{{name}}, who rents {{place}}, has recorded its condition and signed the record. If you agree, please countersign it. If you see something differently, reply to this e-mail.",
    help: "You need no account or app. The link expires on {{date}}, and is for you only.",
    sign: "Read and sign",
    sign_renter: "Read and countersign",
  },
  ar: {
    signed: {
      check_in: "معاينة الاستلام الموقّعة: {{place}}",
      check_out: "معاينة التسليم الموقّعة: {{place}}",
      check_in_renter: "محضر الاستلام الموقّع: {{place}}",
      check_out_renter: "محضر التسليم الموقّع: {{place}}",
    },
    closed: {
      check_in: "معاينة استلام {{place}}: لم يوقّع المستأجر",
      check_out: "معاينة تسليم {{place}}: لم يوقّع المستأجر",
    },
    stages: {
      locked: "وقّع الطرفان، فلا يمكن تغيير شيء بعد الآن.",
      tenantUnsigned: "لم يوقّع المستأجر. وقّعها المؤجّر وأقفلها، فلا يمكن تغييرها بعد الآن.",
      landlordUnsigned: "المحضر موقّع ومؤرّخ، ولا يمكن تغييره.",
    },
    kept: "تبقى نسختك في سجلاتك حتى بعد انتهاء الإيجار.",
    attached: "نسختك مرفقة بهذه الرسالة.",
    tooLarge: "في الملف صور أكثر من أن يُرفق. افتح المعاينة لتنزيله.",
    tooLargeByLink: "في الملف صور أكثر من أن يُرفق. نزّله من رابط التوقيع.",
    open: "افتح المعاينة",
    open_renter: "افتح المحضر",
    toSign: {
      check_in: "يُرجى توقيع معاينة الاستلام: {{place}}",
      check_out: "يُرجى توقيع معاينة التسليم: {{place}}",
      check_in_renter: "محضر استلام {{place}}، من {{name}}",
      check_out_renter: "محضر تسليم {{place}}، من {{name}}",
    },
    intro: "سجّل {{name}} حالة {{place}}. يُرجى قراءتها وتوقيعها إن كنت توافق، وستصلك نسخة منها.",
    intro_renter:
      "سجّل {{name}}، مستأجر {{place}}، حالة المسكن ووقّع المحضر. إن كنت توافق فيُرجى توقيعه أيضًا، وإن كان لك رأي آخر فرُدّ على هذه الرسالة.",
    help: "لا تحتاج إلى حساب أو تطبيق. تنتهي صلاحية الرابط في {{date}}، وهو لك وحدك.",
    sign: "اقرأ ووقّع",
    sign_renter: "اقرأ ووقّع",
  },
});

const describePlace = ({ buildingName, unitLabel, address }) =>
  unitLabel ? unitName(buildingName, unitLabel) : (address ?? buildingName);

/** `url` opens the inspection in the app, for a recipient who has an account. */
export const renderInspectionCopyMail = ({ inspection, language, url, pdf }) => {
  const t = getWording(language, inspection);
  const outcome = inspection.unsignedParty === "tenant" ? "closed" : "signed";
  const tooLargeKey = url ? "tooLarge" : "tooLargeByLink";
  const keys = [`stages.${stageOf(inspection)}`, url && "kept", pdf ? "attached" : tooLargeKey];
  return mailLayout({
    language,
    subject: t(`${outcome}.${inspection.kind}`, { place: describePlace(inspection) }),
    paragraphs: keys.filter(Boolean).map((key) => t(key)),
    action: url && { label: t("open"), url },
    pdf,
  });
};

/** A landlord's reply goes to the renter. A tenant is not given the landlord's address. */
export const renderInspectionLinkMail = ({
  inspection,
  sender,
  language,
  url,
  expiryDate,
  pdf,
}) => {
  const t = getWording(language, inspection);
  const { name } = inspection[`${inspection.recordedBy}Signing`];
  const values = {
    name,
    place: describePlace(inspection),
    date: formatFor(language).date(expiryDate),
  };
  const keys = ["intro", inspection.lockedAt && (pdf ? "attached" : "tooLargeByLink"), "help"];
  const message = mailLayout({
    language,
    subject: t(`toSign.${inspection.kind}`, values),
    paragraphs: keys.filter(Boolean).map((key) => t(key, values)),
    action: { label: t("sign"), url },
    pdf,
  });
  return isRenterInspection(inspection)
    ? { ...message, replyTo: { name, address: sender.email } }
    : message;
};
