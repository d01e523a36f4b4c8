import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useIsOnline } from "@/lib/useIsOnline";

/** Shown only while the device is offline. `message` says what needs a connection. */
export function OfflineBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="neutral"
      icon={WifiSlashIcon}
      title="You’re offline"
      message={message}
    />
  );
}
