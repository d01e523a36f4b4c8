import jsQR from "jsqr";
import { type ReactElement, useEffect, useRef } from "react";
import type { QrScannerProps } from "./types";

export const openCameraSettings = null;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext("2d");
  if (!context || width === 0) return undefined;
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

/** On the web, expo-camera downloads its decoder from a third party's server, so the website decodes the frames itself. */
export function QrScanner({ onScan, onFailure }: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    async function startCamera(): Promise<MediaStreamTrack[]> {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          video: { facingMode: "environment" },
        });
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream.getTracks();
      } catch (error) {
        const isDenied =
          error instanceof DOMException && error.name === "NotAllowedError";
        onFailure(isDenied ? "denied" : "unavailable");
        return [];
      }
    }

    const startedTracks = startCamera();
    return () => {
      void startedTracks.then((tracks) => {
        for (const track of tracks) track.stop();
      });
    };
  }, [onFailure]);

  function scanFrame(video: HTMLVideoElement): void {
    const text = decodeFrame(video);
    if (text) onScan(text);
  }

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onTimeUpdate={({ currentTarget }) => scanFrame(currentTarget)}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
      }}
    />
  );
}
