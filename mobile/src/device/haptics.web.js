/** A browser can only run the vibration motor, which is too coarse for feedback. */
export const playHaptic = () => undefined;
