import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";

/** In a narrower window, or with larger text, the stepper takes a line of its own. */
const INLINE_STEPPER_MIN_WIDTH = 360;

interface AmountRowProps {
  title: string;
  subtitle?: string;
  /** Null when the price is missing. */
  amount: string | null;
  stepper?: ReactNode;
  onPress?: () => void;
}

export function AmountRow({
  amount,
  stepper,
  ...rowProps
}: AmountRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const amountText =
    amount === null ? (
      <Badge label="No price" tone="warning" />
    ) : (
      <Text weight="semibold" tabular className="min-w-16 text-right">
        {amount}
      </Text>
    );
  if (!stepper) return <ListRow {...rowProps} trailing={amountText} />;

  // The stepper lies outside the pressable row, because screen readers skip a button inside a button.
  const isInline = width / fontScale >= INLINE_STEPPER_MIN_WIDTH;
  return (
    <View className={clsx(isInline && "flex-row")}>
      <ListRow {...rowProps} className={clsx(isInline && "flex-1 pr-1")} />
      <View
        className={clsx(
          "flex-row items-center justify-between gap-3 pr-4",
          !isInline && "-mt-1 pb-2 pl-4",
        )}
      >
        {stepper}
        {amountText}
      </View>
    </View>
  );
}
