import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import type { ReactElement } from "react";
import { useThemeColors } from "@/lib/theme";

export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const { accent, gray } = useThemeColors();
  return isSelected ? (
    <CheckCircleIcon size={24} weight="fill" color={accent[9]} />
  ) : (
    <CircleIcon size={24} color={gray[8]} />
  );
}
