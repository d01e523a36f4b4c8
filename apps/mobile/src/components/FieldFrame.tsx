import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { twMerge } from "tailwind-merge";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { FontScaleLimit } from "./FontScaleLimit";
import { InlineError } from "./InlineError";
import { Text } from "./Text";

interface FieldFrameProps extends Omit<PressableProps, "children"> {
  label: string;
  focused?: boolean;
  /** Shown below the frame, in place of `hint`. */
  error?: string;
  /** Draws the error border without a message, for a row of fields that shares one InlineError. */
  invalid?: boolean;
  hint?: string;
  /** The value, laid out in a row below the label. */
  children: ReactNode;
}

/** The box of a form field. `className` styles the outer view; other props go to the pressable box. */
export function FieldFrame({
  label,
  focused,
  error,
  invalid = Boolean(error),
  hint,
  className,
  children,
  ...pressableProps
}: FieldFrameProps): ReactElement {
  return (
    <View className={twMerge("gap-1.5", className)}>
      <Pressable
        className={twMerge(
          "border-gray-6 bg-card min-h-[60px] rounded-xl border px-3 py-[7px]",
          // The padding shrinks as the border grows, so that the content stays still.
          (focused || invalid) && "border-2 px-[11px] py-1.5",
          focused && "border-accent-9",
          invalid && "border-error",
          pressableProps.disabled && "bg-gray-3",
        )}
        {...pressableProps}
      >
        <Text
          variant="caption"
          weight={focused || invalid ? "medium" : "regular"}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className={clsx(
            "text-gray-10 -mr-2",
            focused && "text-accent-11",
            invalid && "text-error",
          )}
        >
          {label}
        </Text>
        <View className="min-h-7 flex-row items-center gap-1.5">
          <FontScaleLimit>{children}</FontScaleLimit>
        </View>
      </Pressable>
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" className="text-gray-10 px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
