import { CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect } from "react";
import { Linking, StyleSheet } from "react-native";
import type { QrScannerProps } from "./types";

/** Null on a platform that cannot open its permission settings. */
export const openCameraSettings: (() => void) | null = () =>
  void Linking.openSettings();

/** Asks for the camera when it mounts and fills its parent with the picture. */
export function QrScanner({
  onScan,
  onFailure,
}: QrScannerProps): ReactElement | null {
  const [permission] = useCameraPermissions({ request: true });

  useEffect(() => {
    if (permission && !permission.granted) onFailure("denied");
  }, [permission, onFailure]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onFailure("unavailable")}
    />
  );
}
