import Constants from "expo-constants";
import { getServerUrl } from "@/platform/serverUrl";

/**
 * Under `npm run dev` the server runs on Metro's host, which a phone already knows.
 * The exported website has no port setting and is hosted by the server itself.
 */
export function getDevServerUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!port) return getServerUrl();

  const metroHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const [hostname] = metroHost.split(":");
  return `http://${hostname}:${port}`;
}
