// A browser's recogniser sends audio to the browser's maker, so it is never used.

export const listOnDeviceLocales = async () => [];

export const startSpeechCapture = async ({ locale }) => {
  throw new Error(`On-device recognition is unavailable for locale "${locale}".`);
};
