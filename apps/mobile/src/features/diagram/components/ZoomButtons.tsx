import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { SHADOWS } from "@/lib/designTokens";
import type { ZoomControls } from "../hooks/useZoom";
import { MAX_ZOOM_SCALE, scaleZoom } from "../zoom";

const ZOOM_STEP = 2;

/** For a mouse, so the buttons are smaller than a touch target. */
export function ZoomButtons({
  controls: { limits, committedZoom, animateZoom },
}: {
  controls: ZoomControls;
}): ReactElement {
  function multiplyScale(factor: number): void {
    const center = {
      x: limits.viewport.width / 2,
      y: limits.viewport.height / 2,
    };
    animateZoom(scaleZoom(committedZoom, factor, center, limits));
  }

  return (
    <View
      className="border-gray-5 bg-card absolute -right-1.5 bottom-2 rounded-full border"
      style={SHADOWS.raised}
    >
      <IconButton
        icon={PlusIcon}
        iconSize={16}
        weight="bold"
        label="Zoom in"
        className="h-8 w-8"
        disabled={committedZoom.scale === MAX_ZOOM_SCALE}
        onPress={() => multiplyScale(ZOOM_STEP)}
      />
      <IconButton
        icon={MinusIcon}
        iconSize={16}
        weight="bold"
        label="Zoom out"
        className="h-8 w-8"
        disabled={committedZoom.scale === 1}
        onPress={() => multiplyScale(1 / ZOOM_STEP)}
      />
    </View>
  );
}
