import { hasErrorCode } from "@sheetwright/core/client/apiError";
import type { LabelAddress } from "@sheetwright/core/labels/labelLink";
import { isActiveSession } from "@sheetwright/core/session/session";
import { Redirect, router } from "expo-router";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SkeletonRows } from "@/components/SkeletonRows";
import { SignInRedirect } from "@/features/auth/components/SignInRedirect";
import { useSession } from "@/features/auth/hooks/useSession";
import { describeError } from "@/lib/describeError";
import { getInstanceRoute, SCAN_ROUTE } from "@/lib/labelRoutes";
import { useLabelLocation } from "../hooks/useLabelLocation";

function UnknownLabel(): ReactElement {
  return (
    <EmptyState
      icon={QrCodeIcon}
      tone="neutral"
      title="Unknown label"
      message="Its project was deleted, hasn’t synced yet or is in a workspace you haven’t joined."
    >
      <Button
        label="Scan another label"
        onPress={() => router.dismissTo(SCAN_ROUTE)}
      />
    </EmptyState>
  );
}

function LabelLookup({ address }: { address: LabelAddress }): ReactElement {
  const { data: location, error, refetch } = useLabelLocation(address);

  if (location?.status === "found")
    return <Redirect href={getInstanceRoute(location.projectId, address)} />;
  if (location?.status === "signInRequired") return <SignInRedirect />;
  if (location?.status === "unknown") return <UnknownLabel />;
  if (hasErrorCode(error, "unreachable")) {
    return (
      <EmptyState
        icon={WifiSlashIcon}
        tone="neutral"
        title="This part isn’t on this device yet"
        message="It opens as soon as you’re connected."
      >
        <Button label="Try again" variant="secondary" onPress={refetch} />
      </EmptyState>
    );
  }
  if (error)
    return (
      <ErrorState
        title="Couldn’t open the label"
        message={describeError(error)}
        onRetry={refetch}
      />
    );
  return <SkeletonRows />;
}

/** The target of a label's QR code. `address` is null when the link is malformed. */
export function LabelLinkScreen({
  address,
}: {
  address: LabelAddress | null;
}): ReactElement {
  const session = useSession();
  if (!isActiveSession(session)) return <SignInRedirect />;

  return (
    <Screen>
      <ScreenHeader title="Label" left={<BackButton variant="close" />} />
      {address ? <LabelLookup address={address} /> : <UnknownLabel />}
    </Screen>
  );
}
