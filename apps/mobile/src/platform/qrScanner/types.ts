export type CameraFailure = "denied" | "unavailable";

export interface QrScannerProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** Must have a stable identity. */
  onFailure: (failure: CameraFailure) => void;
}
