// Other apps share files only with the installed app.

export const consumeSharedFiles = async () => {};

export const watchSharedFiles = () => undefined;
