import { buildFullView } from "@tendbook/domain/access/visibility.js";
import {
  codeAnswer,
  codeRequest,
  emailChangeAnswer,
  emailChangeRequest,
} from "@tendbook/domain/features/accounts/signIn.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { spendCodes } from "../services/accounts/codes.js";
import { deleteAccount } from "../services/accounts/deleteAccount.js";
import { finishEmailChange, startEmailChange } from "../services/accounts/emailChange.js";
import { sendCode } from "../services/accounts/sendCode.js";
import { closeSession, openSession } from "../services/accounts/sessions.js";
import { readAccountStatus } from "../services/backups/accessJournal.js";
import { pathId } from "../utils/pathId.js";
import { replyWhenDone } from "../utils/slowReply.js";

export const requestCode = async (req, res) => {
  await sendCode(req.parts, parse(codeRequest, req.body));
  res.json({ sent: true });
};

export const verifyCode = async (req, res) => {
  const answer = parse(codeAnswer, req.body);
  await spendCodes(req.parts, [answer]);
  res.json(await openSession(req.parts, answer));
};

export const signOut = async (req, res) => {
  await closeSession(req.parts, req.viewer.user, req.token);
  res.status(204).end();
};

export const showAccount = ({ viewer: { user } }, res) => res.json(buildFullView("users", user));

export const showAccountStatus = async (req, res) =>
  res.json(await readAccountStatus(req.parts, pathId(req)));

export const requestEmailChange = async (req, res) => {
  await startEmailChange(req.parts, req.viewer.user, parse(emailChangeRequest, req.body));
  res.json({ sent: true });
};

export const changeEmail = async (req, res) => {
  const user = await finishEmailChange(req.parts, req.viewer, parse(emailChangeAnswer, req.body));
  res.json(buildFullView("users", user));
};

export const requestDeletionCode = async (req, res) => {
  const { email, language } = req.viewer.user;
  await sendCode(req.parts, { email, language, purpose: "deletion" });
  res.json({ sent: true });
};

export const removeAccount = (req, res) => {
  const answer = parse(codeAnswer.pick({ code: true }), req.body);
  return replyWhenDone(res, deleteAccount(req.parts, req.viewer, answer));
};
