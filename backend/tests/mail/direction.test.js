import { invitationMail } from "../../views/invitationMail.js";

const BIDI_CONTROL = /\p{Bidi_Control}/u;

const renderInvitation = (language) =>
  invitationMail({
    membership: {
      invitedByName: "Stone & Sons Ltd.",
      scopeName: "40 Maple St.",
      inviteEmail: "noor@example.test",
      role: "tenant",
    },
    language,
    url: "https://tendbook.example/app",
  });

test.each(["html", "text"])("an Arabic mail's %s isolates a Latin value", (part) =>
  expect(renderInvitation("ar")[part]).toContain("\u206840 Maple St.\u2069"),
);

test("an Arabic mail's subject has no bidi controls", () =>
  expect(renderInvitation("ar").subject).toBe(
    "دعاك Stone & Sons Ltd. إلى 40 Maple St. في Tendbook",
  ));

test("an Arabic mail's sign-in address can be copied without bidi controls", () =>
  expect(renderInvitation("ar").text).toContain(" noor@example.test "));

test("an English mail with Latin values has no bidi controls", () =>
  expect(Object.values(renderInvitation("en")).join("")).not.toMatch(BIDI_CONTROL));
