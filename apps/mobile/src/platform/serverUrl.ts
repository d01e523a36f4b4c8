export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl)
    throw new Error("The app was built without EXPO_PUBLIC_SERVER_URL");
  return serverUrl;
}
