/** The server that serves the web app is its API too. */
export const serverAddress = () => window.location.origin;

export const canChooseServer = false;
