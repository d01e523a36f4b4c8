import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import type { ReactElement } from "react";
import { Badge } from "@/components/Badge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent } from "@/components/types";
import { CONTROL_MAX_FONT_SCALE } from "@/lib/designTokens";
import { useThemeColors } from "@/lib/theme";

interface SettingsRowProps {
  label: string;
  text: string;
  icon: IconComponent;
  /** Shown as a badge in place of `text`. */
  warning?: string;
  onPress: () => void;
}

/** A summary of some import settings, which opens them. */
export function SettingsRow({
  label,
  text,
  icon: Icon,
  warning,
  onPress,
}: SettingsRowProps): ReactElement {
  const { gray } = useThemeColors();

  return (
    <Touchable
      aria-label={[label, text, warning].filter(Boolean).join(", ")}
      className="active:bg-gray-3 min-h-11 flex-row items-center gap-2 px-4 py-1.5"
      onPress={onPress}
    >
      <Icon size={18} color={gray[11]} />
      <Text
        variant="footnote"
        weight="medium"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="max-w-[45%]"
      >
        {label}
      </Text>
      {warning ? (
        <Badge
          label={warning}
          tone="warning"
          className="ml-auto shrink self-center"
        />
      ) : (
        <Text
          variant="footnote"
          numberOfLines={2}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="text-gray-10 flex-1 text-right"
        >
          {text}
        </Text>
      )}
      <CaretRightIcon size={14} weight="bold" color={gray[10]} />
    </Touchable>
  );
}
