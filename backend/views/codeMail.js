import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    use: "Enter this code in Tendbook. It works once, for {{minutes}} minutes.",
    signIn: {
      subject: "{{code}} is your Tendbook code",
      warning: "If you did not ask for it, you can ignore this e-mail.",
    },
    deletion: {
      subject: "{{code}} is the code to delete your Tendbook account",
      warning:
        "It deletes your account and all records that only you own, and that cannot be undone. If you did not ask for it, someone else is signed in as you: give it to nobody.",
    },
    oldAddress: {
      subject: "{{code}} is the code to move your Tendbook account to another address",
      warning:
        "It moves your account to {{newEmail}}, and this address will no longer open it. If you did not ask for it, someone else is signed in as you: give it to nobody.",
    },
    newAddress: {
      subject: "{{code}} is the code to confirm your new Tendbook address",
      warning: "If you did not ask for it, you can ignore this e-mail.",
    },
  },
  ar: {
    use: "أدخل هذا الرمز في Tendbook. يعمل مرة واحدة خلال {{minutes}} دقائق.",
    signIn: {
      subject: "{{code}} هو رمزك في Tendbook",
      warning: "إذا لم تطلبه، يمكنك تجاهل هذه الرسالة.",
    },
    deletion: {
      subject: "{{code}} هو رمز حذف حسابك في Tendbook",
      warning:
        "يحذف هذا الرمز حسابك وكل السجلات التي تملكها وحدك، ولا يمكن التراجع عن ذلك. إذا لم تطلبه فهناك من سجّل الدخول باسمك: لا تعطه لأحد.",
    },
    oldAddress: {
      subject: "{{code}} هو رمز نقل حسابك في Tendbook إلى عنوان آخر",
      warning:
        "ينقل هذا الرمز حسابك إلى {{newEmail}}، ولن يفتحه هذا العنوان بعد ذلك. إذا لم تطلبه فهناك من سجّل الدخول باسمك: لا تعطه لأحد.",
    },
    newAddress: {
      subject: "{{code}} هو رمز تأكيد عنوانك الجديد في Tendbook",
      warning: "إذا لم تطلبه، يمكنك تجاهل هذه الرسالة.",
    },
  },
});

/** `purpose` is "signIn", "deletion", "oldAddress" or "newAddress". */
export const codeMail = ({ purpose, language, code, minutes, newEmail }) => {
  const t = wording(language);
  return mailLayout({
    language,
    subject: t(`${purpose}.subject`, { code }),
    heading: code,
    paragraphs: [t("use", { minutes }), t(`${purpose}.warning`, { newEmail })],
  });
};
