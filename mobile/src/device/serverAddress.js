export const serverAddress = () => {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address)
    throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the server's address.");
  return address;
};
