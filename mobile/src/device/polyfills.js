// What Hermes lacks: plural rules for translations, and random bytes for ids.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/ar.js";
import { getRandomValues } from "expo-crypto";

globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
