import { blocksOf, joinBlocks, SAMPLE_RATE } from "./samples.js";

const FRAMES_PER_SECOND = 50;
const FRAME_SIZE = SAMPLE_RATE / FRAMES_PER_SECOND;

const seconds = (count) => Math.round(count * FRAMES_PER_SECOND);

// A voice dips between words, so whatever holds its level this long is the room.
const STEADY = seconds(2);
const VOICE_OVER_ROOM = 1.3;
const VOICE_BAND_RATE = 2000;
const INAUDIBLE = 0.0001;
const SYLLABLE_REACH = seconds(0.04);
const PAUSE_REACH = seconds(0.2);
const SHORTEST_PHRASE = seconds(6);
const LONGEST_PHRASE = seconds(15);

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const around = (values, index, reach) =>
  values.slice(Math.max(0, index - reach), index + reach + 1);

const smooth = (values, reach) => values.map((_, index) => mean(around(values, index, reach)));

const toFrames = (samples) =>
  blocksOf(samples, FRAME_SIZE).filter((frame) => frame.length === FRAME_SIZE);

/** Loudness where a voice is strongest: the means leave out hiss, and their differences hum. */
const levelOf = (frame) => {
  const wave = blocksOf(frame, SAMPLE_RATE / VOICE_BAND_RATE).map(mean);
  return Math.sqrt(mean(wave.slice(1).map((value, index) => (value - wave[index]) ** 2)));
};

/** The room's own level at each frame. It follows a fan that starts or stops midway. */
const roomLevels = (levels) => {
  const held = Array.from({ length: Math.max(1, levels.length - STEADY + 1) }, (_, start) =>
    Math.min(...levels.slice(start, start + STEADY)),
  );
  return levels.map((_, index) =>
    Math.max(INAUDIBLE, ...held.slice(Math.max(0, index - STEADY + 1), index + 1)),
  );
};

const trimPauses = (frames) => {
  const levels = smooth(frames.map(levelOf), SYLLABLE_REACH);
  const voiced = roomLevels(levels).map((room, index) => levels[index] > room * VOICE_OVER_ROOM);
  return frames.filter((_, index) => around(voiced, index, PAUSE_REACH).includes(true));
};

const cutWhereQuietest = (frames, earliest, latest) => {
  const levels = smooth(frames.slice(earliest, latest).map(levelOf), PAUSE_REACH);
  const cut = earliest + levels.indexOf(Math.min(...levels));
  return [frames.slice(0, cut), frames.slice(cut)];
};

const cutAtPauses = (frames) => {
  if (frames.length <= LONGEST_PHRASE) return [frames];
  const latest = Math.min(LONGEST_PHRASE, frames.length - SHORTEST_PHRASE);
  const [phrase, rest] = cutWhereQuietest(frames, SHORTEST_PHRASE, latest);
  return [phrase, ...cutAtPauses(rest)];
};

/** The speech in `samples`, in short phrases. Pauses are cut, as noise in them is heard as words. */
export const splitIntoPhrases = (samples) => {
  const speech = trimPauses(toFrames(samples));
  return speech.length === 0 ? [] : cutAtPauses(speech).map(joinBlocks);
};
