import libsamplerate from "@alexanderolsen/libsamplerate-js";
import decode from "@audio/decode";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import {
  MAX_DICTATION_BYTES,
  MAX_DICTATION_MB,
  MAX_DICTATION_MINUTES,
} from "@tendbook/domain/features/dictation/limits.js";
import { ADTS, BufferSource, Input, MP4, OGG, WAVE, WEBM } from "mediabunny";
import { blocksOf, joinBlocks, SAMPLE_RATE } from "./samples.js";

// A recorder that is told to stop at the limit runs a little over.
const MAX_SECONDS = MAX_DICTATION_MINUTES * 60 + 5;

const DECODERS = new Map([
  [ADTS, "aac"],
  [MP4, "mp4"],
  [WEBM, "webm"],
  [OGG, "opus"],
  [WAVE, "wav"],
]);

// Handed a whole file at once, the WebM decoder takes quadratic time.
const CHUNK_BYTES = 16_384;

const refuseAsUnreadable = () => {
  throw invalid("recording_unreadable");
};

const refuseIfTooLong = (seconds) => {
  if (seconds > MAX_SECONDS) throw invalid(`recording_too_long:${MAX_DICTATION_MINUTES}`);
};

const inspect = async (bytes) => {
  const input = new Input({ source: new BufferSource(bytes), formats: [...DECODERS.keys()] });
  return { decoder: DECODERS.get(await input.getFormat()), seconds: await input.computeDuration() };
};

const mixDown = (channels) =>
  channels.reduce((mix, channel) => mix.map((sample, index) => sample + channel[index]));

/** Stops once past the limit, since a file can hold more than it says. */
const decodeToMono = async (bytes, decoder) => {
  const parts = [];
  let seconds = 0;
  let rate;
  for await (const { channelData, sampleRate } of decode(blocksOf(bytes, CHUNK_BYTES), decoder)) {
    parts.push(mixDown(channelData));
    rate = sampleRate;
    seconds += channelData[0].length / sampleRate;
    if (seconds > MAX_SECONDS) break;
  }
  return { samples: joinBlocks(parts), rate, seconds };
};

const resample = async ({ samples, rate }) => {
  const resampler = await libsamplerate.create(1, rate, SAMPLE_RATE, {
    // The default converter cuts off at 6.4 kHz, below what PocketSphinx's model listens to.
    converterType: libsamplerate.ConverterType.SRC_SINC_MEDIUM_QUALITY,
  });
  const resampled = resampler.simple(samples);
  resampler.destroy();
  return resampled;
};

/** A recording's sound, as mono samples at `SAMPLE_RATE`. */
export const readRecording = async (bytes) => {
  if (bytes.length > MAX_DICTATION_BYTES) throw invalid(`recording_too_large:${MAX_DICTATION_MB}`);
  // A small file can hold hours of sound, so its length is checked before it is decoded.
  const stated = await inspect(bytes).catch(refuseAsUnreadable);
  refuseIfTooLong(stated.seconds);

  const sound = await decodeToMono(bytes, stated.decoder).catch(refuseAsUnreadable);
  if (sound.seconds === 0) refuseAsUnreadable();
  refuseIfTooLong(sound.seconds);

  return resample(sound).catch(refuseAsUnreadable);
};
