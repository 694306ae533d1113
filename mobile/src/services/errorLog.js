import { splitCode } from "@tendbook/domain/errors/messages.js";
import { getI18n } from "react-i18next";
import { Platform } from "react-native";
import appConfig from "../../app.json";
import { shareFile } from "../device/sharing";
import { storage } from "../device/storage";
import { createErrorLog } from "../offline/errorLog";

export const errorLog = createErrorLog({ storage });

/** Logs an error that a screen has caught, unless it is one that the app has a sentence for. */
export const logIfUnexpected = (error) => {
  const { key } = splitCode(String(error.code));
  if (!getI18n().exists(`errors.${key}`)) errorLog.record("action", error);
};

export const shareErrorLog = async () => {
  const heading = `Tendbook ${appConfig.expo.version}, ${Platform.OS} ${Platform.Version}`;
  const entries = await errorLog.list();
  const sections = entries.map(({ time, count, text }) => `${time} (${count}x) ${text}`);
  const bytes = new TextEncoder().encode([heading, ...sections].join("\n\n"));
  await shareFile({ bytes, name: "tendbook-errors.txt", mime: "text/plain" });
};
