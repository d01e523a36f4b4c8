import { useIsFocused } from "expo-router";
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { DrawerButton } from "@/components/DrawerButton";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { openCameraSettings } from "@/platform/qrScanner/QrScanner";
import type { CameraFailure } from "@/platform/qrScanner/types";
import { Viewfinder } from "./Viewfinder";

const FAILURE_TEXTS: Record<CameraFailure, { title: string; message: string }> =
  {
    denied: {
      title: "Allow the camera",
      message:
        "Sheetwright needs it to read a label’s QR code. Turn it on in your settings, then try again.",
    },
    unavailable: {
      title: "No camera available",
      message:
        "Point your phone’s camera app at a label instead. Its QR code opens the part here.",
    },
  };

export function ScanScreen(): ReactElement {
  const isFocused = useIsFocused();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const openSettings = failure === "denied" ? openCameraSettings : null;

  return (
    <Screen>
      <ScreenHeader title="Scan label" left={<DrawerButton />} fade={false} />
      {failure && (
        <EmptyState
          icon={CameraSlashIcon}
          tone="neutral"
          {...FAILURE_TEXTS[failure]}
        >
          {openSettings && (
            <Button label="Open Settings" onPress={openSettings} />
          )}
          <Button
            label="Try again"
            variant={openSettings ? "secondary" : "primary"}
            onPress={() => setFailure(null)}
          />
        </EmptyState>
      )}
      {!failure && isFocused && <Viewfinder onFailure={setFailure} />}
    </Screen>
  );
}
