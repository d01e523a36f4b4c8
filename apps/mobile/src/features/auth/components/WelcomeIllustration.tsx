import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { type LayoutRectangle, View, type ViewStyle } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import { buildWelcomeLayouts } from "@/features/auth/buildWelcomeLayouts";
import { StaticDiagram } from "@/features/diagram/components/StaticDiagram";
import { SHADOWS } from "@/lib/designTokens";
import { applyAlpha, useThemeColors } from "@/lib/theme";

const MIN_SHEET_WIDTH = 220;
const SHEET_WIDTH_RATIO = 0.45;
const SHEET_GAP = 16;
const CENTER_SHEET_INDEX = 1;
/** Each sheet's top edge as a fraction of the frame's height. */
const SHEET_TOP_RATIOS = [0.19, 0.15, 0.28, 0.34];
const FADE_LENGTH = 96;
const FADES = {
  bottom: { end: { x: 0, y: 1 }, style: { left: 0, height: FADE_LENGTH } },
  right: { end: { x: 1, y: 0 }, style: { top: 0, width: FADE_LENGTH } },
};

/** Scales the sheets with the frame's height, so that they reach past its bottom edge. */
function getSheetBounds(
  frame: LayoutRectangle,
  sheetIndex: number,
): ViewStyle & { width: number; height: number } {
  const width = Math.max(
    MIN_SHEET_WIDTH,
    Math.round(frame.height * SHEET_WIDTH_RATIO),
  );
  const columnOffset = sheetIndex - CENTER_SHEET_INDEX;
  return {
    left: (frame.width - width) / 2 + columnOffset * (width + SHEET_GAP),
    top: frame.height * SHEET_TOP_RATIOS[sheetIndex],
    width,
    height: width * 2,
  };
}

/** Fills its parent with tilted sheet layouts that fade out toward `fadeEdge`. */
export function WelcomeIllustration({
  fadeEdge,
}: {
  fadeEdge: keyof typeof FADES;
}): ReactElement {
  const { background } = useThemeColors();
  const [layouts] = useState(buildWelcomeLayouts);
  const [frame, setFrame] = useState<LayoutRectangle>();

  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {frame && (
        <>
          <DotGrid width={frame.width} height={frame.height} />
          <View
            className="absolute inset-0"
            style={{ transform: [{ rotate: "-9deg" }] }}
          >
            {layouts.map((layout, sheetIndex) => {
              const bounds = getSheetBounds(frame, sheetIndex);
              return (
                <View
                  key={layout.firstSheetIndex}
                  className="absolute rounded"
                  style={{ ...bounds, ...SHADOWS.floating }}
                >
                  <StaticDiagram
                    layout={layout}
                    width={bounds.width}
                    height={bounds.height}
                    unit="mm"
                  />
                </View>
              );
            })}
          </View>
        </>
      )}
      <LinearGradient
        colors={[applyAlpha(background, 0), background]}
        locations={[0, 0.92]}
        start={{ x: 0, y: 0 }}
        end={FADES[fadeEdge].end}
        style={[
          { position: "absolute", right: 0, bottom: 0 },
          FADES[fadeEdge].style,
        ]}
      />
    </View>
  );
}
