import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DeferredMount } from "@/components/DeferredMount";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { useHasSidePanel } from "@/features/diagram/hooks/useHasSidePanel";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";

/** Three lines of text. The height is fixed, so that the sheet does not move under the finger when the notice changes. */
const NOTICE_HEIGHT = 62;
/** In a narrower window a notice needs a fourth line. */
const THREE_LINE_MIN_WIDTH = 375;
const LINE_HEIGHT = 18;

interface EditorBodyProps {
  tabs: ReactNode;
  notice: ReactNode;
  toolbar: ReactNode;
  /** Blocks touches, because an edit during a save would be lost. */
  isSaving: boolean;
  /** The diagram. */
  children: ReactNode;
}

/** Puts the controls above and below the diagram, or beside it on a phone in landscape. */
export function EditorBody({
  tabs,
  notice,
  toolbar,
  isSaving,
  children,
}: EditorBodyProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasSidePanel = useHasSidePanel();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  const noticeFontScale = clamp(fontScale, 1, CONTROL_MAX_FONT_SCALE);
  const noticeHeight =
    (NOTICE_HEIGHT +
      (width / noticeFontScale < THREE_LINE_MIN_WIDTH ? LINE_HEIGHT : 0)) *
    noticeFontScale;

  return (
    <View
      className={hasSidePanel ? "flex-1 flex-row" : "flex-1 flex-col"}
      style={{ paddingBottom, pointerEvents: isSaving ? "none" : undefined }}
    >
      {!hasSidePanel && tabs}
      {children}
      <View
        className={
          hasSidePanel
            ? "w-[316px] gap-2.5"
            : "w-full max-w-[640px] gap-2.5 self-center pt-2.5"
        }
      >
        {hasSidePanel && tabs}
        <View style={hasSidePanel ? { flex: 1 } : { height: noticeHeight }}>
          <DeferredMount>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName="grow justify-end px-4"
            >
              <FontScaleLimit>{notice}</FontScaleLimit>
            </ScrollView>
          </DeferredMount>
        </View>
        <View className="px-4">{toolbar}</View>
      </View>
    </View>
  );
}
