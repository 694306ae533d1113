import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP = ["mobile/**", "dev/app/**"];

/** Keeps the shipped code of `folder` from importing the `others`, or any stand-in. */
const keepApart = (folder, others) => ({
  files: [`${folder}/**`],
  ignores: [`${folder}/tests/**`],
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

export default defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "dev/.data/", "test-results/"]),
  js.configs.recommended,
  { ignores: APP, languageOptions: { globals: globals.node } },
  { files: APP.map((folder) => `${folder}/*.{js,cjs}`), extends: [expo] },
  { files: ["**/tests/**", "test/**"], languageOptions: { globals: globals.jest } },
  { files: ["test/browser/**", "bench/screens/**"], languageOptions: { globals: globals.browser } },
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
]);
