import { readdirSync } from "node:fs";
import path from "node:path";
import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP = ["mobile/**", "dev/app/**"];

/** Keeps the shipped code of `folder` from importing the `others`, or any stand-in. */
const keepApart = (folder, others) => ({
  files: [`${folder}/**`],
  ignores: [`${folder}/**/tests/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [...others, "dev", "test", "bench"].map((other) => ({
          regex: `^(@tendbook/|(\\.\\./)+)${other}(/|$)`,
          message: `${folder}/ must not depend on ${other}/.`,
        })),
      },
    ],
  },
});

const APP_SOURCE = path.join(import.meta.dirname, "mobile/src");

const SCREEN_AREAS = readdirSync(path.join(APP_SOURCE, "screens"), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

/** Files in `target` must not import files in `from`. */
const APP_ZONES = [
  ...SCREEN_AREAS.map((area) => ({
    target: `screens/${area}`,
    from: "screens",
    except: [area],
    message: "Share a component, hook or selector, or use a slot.",
  })),
  {
    target: ["components", "context", "device", "hooks", "offline", "selectors", "services"],
    from: "screens",
  },
  { target: "device", from: "components" },
];

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "dev/.data/", "test-results/"]),
  js.configs.recommended,
  { ignores: APP, languageOptions: { globals: globals.node } },
  { files: APP.map((folder) => `${folder}/*.{js,cjs}`), extends: [expo] },
  { files: ["**/tests/**", "test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["backend/assets/**", "test/browser/**", "bench/screens/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  keepApart("domain", ["backend", "mobile"]),
  keepApart("backend", ["mobile"]),
  keepApart("mobile", ["backend"]),
  {
    files: ["backend/**"],
    ignores: ["backend/services/mail/**", "backend/tests/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "mailer", message: "Use queueMail or sendMailNow, which record the mail." },
      ],
    },
  },
  {
    files: ["mobile/src/**"],
    rules: { "import/no-restricted-paths": ["error", { basePath: APP_SOURCE, zones: APP_ZONES }] },
  },
]);
