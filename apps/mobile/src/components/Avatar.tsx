import { getPartTint } from "@sheetwright/core/theme/palette";
import { sumBy } from "@sheetwright/solver/collections";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useThemeColors } from "@/lib/theme";
import { Text } from "./Text";

const LARGE_MIN_SIZE = 48;

interface AvatarProps {
  name: string;
  size?: number;
  /** A circle for a person and a square for a workspace. */
  shape?: "circle" | "square";
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

function hashName(name: string): number {
  return sumBy([...name], (character) => character.charCodeAt(0));
}

/** The initials of `name` on a tint that is the same on every device. */
export function Avatar({
  name,
  size = 36,
  shape = "circle",
}: AvatarProps): ReactElement {
  const tint = getPartTint(useThemeColors(), hashName(name));

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: shape === "circle" ? size / 2 : size * 0.28,
        backgroundColor: tint.fill,
      }}
    >
      <Text
        variant={size >= LARGE_MIN_SIZE ? "headline" : "footnote"}
        weight="semibold"
        allowFontScaling={false}
        className="text-part-text"
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
