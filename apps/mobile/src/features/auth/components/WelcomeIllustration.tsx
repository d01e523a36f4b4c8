import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { type LayoutRectangle, View, type ViewStyle } from "react-native";
import { DotGrid } from "@/components/DotGrid";
import { buildWelcomeLayouts } from "@/features/auth/buildWelcomeLayouts";
import { StaticDiagram } from "@/features/diagram/components/StaticDiagram";
import { SHADOWS } from "@/lib/designTokens";
import { applyAlpha, useThemeColors } from "@/lib/theme";

const MIN_SHEET_WIDTH = 220;
const SHEET_GAP = 16;
const CENTER_SHEET_INDEX = 1;
const SHEET_TOPS = [96, 72, 134, 168];
const FADE_HEIGHT = 96;

/** The sheets reach past the bottom edge, and widen with the frame. */
function getSheetBounds(
  frame: LayoutRectangle,
  sheetIndex: number,
): ViewStyle & { width: number; height: number } {
  const width = Math.max(MIN_SHEET_WIDTH, Math.round(frame.height * 0.45));
  const columnOffset = sheetIndex - CENTER_SHEET_INDEX;
  return {
    left: (frame.width - width) / 2 + columnOffset * (width + SHEET_GAP),
    top: SHEET_TOPS[sheetIndex],
    width,
    height: width * 2,
  };
}

/** Fills its parent with tilted sheet layouts that fade out at the bottom. */
export function WelcomeIllustration(): ReactElement {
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
                  style={[bounds, SHADOWS.floating]}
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
        style={{
          position: "absolute",
          left: 0,
          right: 0,
          bottom: 0,
          height: FADE_HEIGHT,
        }}
      />
    </View>
  );
}
