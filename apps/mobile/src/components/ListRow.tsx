import { clsx } from "clsx";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { IconComponent } from "./types";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  /** The current setting, shown on the right. */
  value?: string;
  icon?: IconComponent;
  /** Shown before the title, such as an Avatar or a drawing. */
  leading?: ReactNode;
  /** Shown on the right, such as a Switch or a Badge. */
  trailing?: ReactNode;
  /** Shows that the row opens a screen or a sheet. */
  chevron?: boolean;
  /** When defined, the row is a radio button, with a check mark when true. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  className?: string;
  /** Shown below the title and subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  numberOfLines,
  value,
  icon: Icon,
  leading,
  trailing,
  chevron,
  selected,
  destructive,
  disabled,
  onPress,
  className,
  children,
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const iconColor = destructive ? colors.error : colors.gray[11];
  const rowClassName = twMerge(
    "min-h-[52px] flex-row items-center gap-3 px-4 py-2.5",
    className,
  );

  const content = (
    <>
      {Icon && <Icon size={22} color={disabled ? colors.gray[9] : iconColor} />}
      {leading}
      <View className="flex-1 gap-0.5">
        <Text
          weight="medium"
          numberOfLines={numberOfLines}
          className={clsx(
            destructive && "text-error",
            disabled && "text-gray-9",
          )}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            numberOfLines={numberOfLines}
            className="text-gray-10"
          >
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text className="text-gray-10 max-w-[55%] text-right">{value}</Text>
      ) : null}
      {trailing ? (
        <View className="flex-row items-center gap-2">{trailing}</View>
      ) : null}
      {selected && (
        <CheckCircleIcon size={24} weight="fill" color={colors.accent[9]} />
      )}
      {chevron && (
        <CaretRightIcon size={14} weight="bold" color={colors.gray[10]} />
      )}
    </>
  );
  if (!onPress) return <View className={rowClassName}>{content}</View>;

  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        "web:-outline-offset-2 active:bg-gray-3 web:hover:bg-gray-2",
        rowClassName,
      )}
    >
      {content}
    </Touchable>
  );
}
