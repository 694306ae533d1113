#!/usr/bin/env node
// A stand-in for SPEECH_COMMAND. It prints one sentence for any 16 kHz mono 16-bit WAV file.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

const wav = readFileSync(process.argv[2]);
assert.equal(wav.toString("ascii", 8, 12), "WAVE");
assert.deepEqual(
  { channels: wav.readUInt16LE(22), sampleRate: wav.readUInt32LE(24), bits: wav.readUInt16LE(34) },
  { channels: 1, sampleRate: 16_000, bits: 16 },
);
console.log("I replaced the filter and checked the pressure.");
