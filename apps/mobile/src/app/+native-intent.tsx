import { APP_URL_SCHEME } from "@sheetwright/core/api/appLinks";
import { OAUTH_RETURN_PATH } from "@sheetwright/core/api/oauth";

/** Android also delivers a provider's response as a deep link, which must not navigate away from Sign-in. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  const isProviderResponse = path.startsWith(
    `${APP_URL_SCHEME}://${OAUTH_RETURN_PATH}`,
  );
  return isProviderResponse && !initial ? null : path;
}
