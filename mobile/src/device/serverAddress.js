/** The server that this build was made for, if any. */
export const serverAddress = () => process.env.EXPO_PUBLIC_API_URL || null;

export const canChooseServer = true;
