import {
  formatLabelPath,
  parseLabelUrl,
} from "@sheetwright/core/labels/labelLink";
import { DARK_PALETTE } from "@sheetwright/core/theme/palette";
import { router } from "expo-router";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner } from "@/components/Banner";
import { playHaptic } from "@/lib/haptics";
import { QrScanner } from "@/platform/qrScanner/QrScanner";
import type { QrScannerProps } from "@/platform/qrScanner/types";

/** The shadow dims the picture outside the frame. */
const FRAME_STYLE = {
  borderColor: DARK_PALETTE.gray[12],
  boxShadow: "0 0 0 1200px rgba(0, 0, 0, 0.4)",
};

export function Viewfinder({
  onFailure,
}: Pick<QrScannerProps, "onFailure">): ReactElement {
  const insets = useSafeAreaInsets();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);
  // The camera keeps reporting a code until this screen loses focus.
  const hasOpenedLabel = useRef(false);

  function handleScan(text: string): void {
    const address = parseLabelUrl(text);
    setHasScannedOtherCode(address === null);
    if (!address || hasOpenedLabel.current) return;
    hasOpenedLabel.current = true;
    playHaptic("success");
    router.push(formatLabelPath(address));
  }

  return (
    <View
      className="flex-1 gap-3 px-4 pt-2"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-3xl"
        style={{ backgroundColor: DARK_PALETTE.gray[3] }}
      >
        <QrScanner onScan={handleScan} onFailure={onFailure} />
        <View
          className="h-60 max-h-[85%] w-60 rounded-3xl border-[3px]"
          style={FRAME_STYLE}
        />
      </View>
      {hasScannedOtherCode ? (
        <Banner
          tone="warning"
          title="That isn’t a Sheetwright label"
          message="Try the QR code on a part’s label."
        />
      ) : (
        <Banner
          tone="neutral"
          icon={QrCodeIcon}
          title="Point at a part’s label"
          message="The part opens in its layout."
        />
      )}
    </View>
  );
}
