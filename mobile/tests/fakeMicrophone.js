import { File, Paths } from "expo-file-system";

/** Makes the expo-audio mock record `contents` into a file, and returns its recorder and player. */
export const installFakeMicrophone = (contents) => {
  const file = new File(Paths.cache, "recording.aac");
  const recorder = {
    uri: file.uri,
    isRecording: true,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => file.write(contents)),
    stop: jest.fn(),
  };
  const player = { replace: jest.fn(), play: jest.fn() };
  Object.assign(jest.requireMock("expo-audio"), {
    useAudioRecorder: () => recorder,
    useAudioPlayer: () => player,
    requestRecordingPermissionsAsync: async () => ({ granted: true }),
    setAudioModeAsync: jest.fn(),
  });
  return { recorder, player };
};
