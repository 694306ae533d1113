import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from "mediabunny";
import { SAMPLE_RATE } from "./samples.js";

const PEAK_LEVEL = 0.9;

const normalizeLevel = (samples) => {
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_LEVEL);
};

/** Mono 16-bit PCM, scaled so that a quiet recording is as loud as any other. */
export const encodeWav = async (samples) => {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: "pcm-s16" });
  const audio = new AudioSample({
    data: normalizeLevel(samples),
    format: "f32",
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  output.addAudioTrack(source);
  await output.start();
  await source.add(audio);
  audio.close();
  await output.finalize();
  return new Uint8Array(output.target.buffer);
};
