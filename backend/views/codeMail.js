import { createWording } from "@tendbook/domain/templates/wording.js";
import { mailLayout } from "./mailLayout.js";

const wording = createWording({
  en: {
    subject: "{{code}} is your Tendbook code",
    use: "Enter this code in Tendbook. It works once, for {{minutes}} minutes.",
    ignore: "If you did not ask for it, you can ignore this e-mail.",
  },
  ar: {
    subject: "{{code}} هو رمزك في Tendbook",
    use: "أدخل هذا الرمز في Tendbook. يعمل مرة واحدة خلال {{minutes}} دقائق.",
    ignore: "إذا لم تطلبه، يمكنك تجاهل هذه الرسالة.",
  },
});

export const codeMail = ({ code, minutes, language }) => {
  const t = wording(language);
  const paragraphs = [t("use", { minutes }), t("ignore")];
  return mailLayout({ language, subject: t("subject", { code }), heading: code, paragraphs });
};
