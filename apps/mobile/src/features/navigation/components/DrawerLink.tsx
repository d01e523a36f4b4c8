import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import type { IconComponent } from "@/components/types";
import { useThemeColors } from "@/lib/theme";

interface DrawerLinkProps {
  label: string;
  icon: IconComponent;
  /** Shown unless it is 0. */
  count?: number;
  /** Shown on the right. */
  detail?: string;
  isActive: boolean;
  onPress: () => void;
}

export function DrawerLink({
  label,
  icon: Icon,
  count = 0,
  detail,
  isActive,
  onPress,
}: DrawerLinkProps): ReactElement {
  const { accent, gray } = useThemeColors();

  return (
    <Touchable
      aria-selected={isActive}
      onPress={onPress}
      className={clsx(
        "min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-2",
        isActive ? "bg-gray-4" : "active:bg-gray-3 web:hover:bg-gray-3",
      )}
    >
      <Icon
        size={22}
        weight={isActive ? "fill" : "regular"}
        color={isActive ? accent[9] : gray[11]}
      />
      <Text weight={isActive ? "semibold" : "medium"} className="flex-1">
        {label}
      </Text>
      {detail ? (
        <Text
          variant="footnote"
          numberOfLines={1}
          className="text-gray-10 max-w-[50%]"
        >
          {detail}
        </Text>
      ) : null}
      {count > 0 && (
        <Text variant="footnote" tabular className="text-gray-10">
          {formatInteger(count)}
        </Text>
      )}
    </Touchable>
  );
}
