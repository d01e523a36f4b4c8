import { type Href, router } from "expo-router";

/** Opens `fallbackHref` when there is no history, as after a deep link. */
export function navigateBack(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
