import { buildFullView } from "@tendbook/domain/access/visibility.js";
import { codeAnswer, codeRequest } from "@tendbook/domain/features/accounts/signIn.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { sendCode, spendCode } from "../services/accounts/codes.js";
import { deleteAccount } from "../services/accounts/deleteAccount.js";
import { closeSession, openSession } from "../services/accounts/sessions.js";

export const requestCode = async (req, res) => {
  await sendCode(req.parts, parse(codeRequest, req.body));
  res.json({ sent: true });
};

export const verifyCode = async (req, res) => {
  const answer = parse(codeAnswer, req.body);
  await spendCode(req.parts, answer);
  res.json(await openSession(req.parts, answer));
};

export const signOut = async (req, res) => {
  await closeSession(req.parts, req.viewer.user, req.token);
  res.status(204).end();
};

export const showAccount = ({ viewer: { user } }, res) => res.json(buildFullView("users", user));

export const removeAccount = async (req, res) => {
  await deleteAccount(req.parts, req.viewer, parse(codeAnswer.pick({ code: true }), req.body));
  res.status(204).end();
};
