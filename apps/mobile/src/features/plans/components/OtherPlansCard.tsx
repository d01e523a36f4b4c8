import { FREE_PROJECT_LIMIT } from "@sheetwright/core/plans/features";
import {
  PASS_PRODUCT_ID,
  PLAN_NAMES,
  PRODUCT_NAMES,
} from "@sheetwright/core/plans/products";
import { isAutoRenewing } from "@sheetwright/core/plans/purchases";
import { FREE_MONTHLY_CALCULATION_LIMIT } from "@sheetwright/core/plans/quota";
import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { ListSection } from "@/components/ListSection";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useWindowLayout } from "@/lib/windowLayout";
import {
  getCurrentOption,
  type PlanOption,
  type PlanOptionsProps,
} from "../planOptions";
import { usePlan } from "../plansContext";
import { ProductPrice } from "./ProductPrice";
import { RadioMark } from "./RadioMark";

interface OptionRowProps extends PlanOptionsProps {
  option: PlanOption;
  description: string;
}

function OptionRow({
  option,
  description,
  products,
  selectedOption,
  onSelect,
}: OptionRowProps): ReactElement {
  const isCurrent = getCurrentOption(usePlan()) === option;
  const { isLarge } = useWindowLayout();
  const isSelected = selectedOption === option;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      className={clsx(
        "web:-outline-offset-2 min-h-[57px] flex-row items-center gap-3 px-4 py-2",
        isSelected
          ? "border-accent-9 bg-accent-2"
          : "border-gray-5 bg-card active:bg-gray-3",
        isLarge && "grow rounded-2xl border",
      )}
    >
      <RadioMark isSelected={isSelected} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">
          {option === "free" ? PLAN_NAMES.free : PRODUCT_NAMES[option]}
        </Text>
        <Text variant="caption" className="text-gray-10">
          {description}
        </Text>
      </View>
      {isCurrent && <Badge label="Your plan" className="self-center" />}
      {!isCurrent && option !== "free" && (
        <View className="items-end gap-0.5">
          <ProductPrice productId={option} products={products} variant="body" />
        </View>
      )}
    </Touchable>
  );
}

/** Separate cards that share the height of the Pro card beside them. */
function CardColumn({ children }: { children: ReactNode }): ReactElement {
  return <View className="grow gap-3">{children}</View>;
}

export function OtherPlansCard(props: PlanOptionsProps): ReactElement {
  const { purchase } = usePlan();
  const isSubscriber = purchase !== null && isAutoRenewing(purchase);

  const Container = useWindowLayout().isLarge ? CardColumn : ListSection;

  return (
    <Container>
      {!isSubscriber && (
        <OptionRow
          option={PASS_PRODUCT_ID}
          description="Pro for a week. Does not renew."
          {...props}
        />
      )}
      <OptionRow
        option="pro_api_monthly"
        description="Adds a REST API and webhooks"
        {...props}
      />
      <OptionRow
        option="free"
        description={`${FREE_MONTHLY_CALCULATION_LIMIT} calculations a month, ${FREE_PROJECT_LIMIT} projects`}
        {...props}
      />
    </Container>
  );
}
