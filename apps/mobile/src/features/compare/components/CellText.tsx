import type { ComponentProps, ReactElement } from "react";
import { Text } from "@/components/Text";
import { MAX_FONT_SCALE } from "../hooks/useTableLayout";

/** One line that shrinks to the width of its cell. */
export function CellText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
