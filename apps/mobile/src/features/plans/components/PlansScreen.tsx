import type { Feature } from "@sheetwright/core/plans/features";
import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { BackButton } from "@/components/BackButton";
import { Button } from "@/components/Button";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { Text } from "@/components/Text";
import { playHaptic } from "@/lib/haptics";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import { describeReason } from "../describeReason";
import { useCheckout } from "../hooks/useCheckout";
import { useProducts } from "../hooks/useProducts";
import { getInitialOption, type PlanOption } from "../planOptions";
import { usePlan } from "../plansContext";
import { CheckoutBar } from "./CheckoutBar";
import { OtherPlansCard } from "./OtherPlansCard";
import { PlansNotices } from "./PlansNotices";
import { ProCard } from "./ProCard";

/** In a shorter window, the large heading would push the prices out of view. */
const LARGE_HEADING_MIN_WINDOW_HEIGHT = 640;

interface PlansScreenProps {
  feature: Feature | undefined;
  onClose: () => void;
}

export function PlansScreen({
  feature,
  onClose,
}: PlansScreenProps): ReactElement {
  const products = useProducts();
  const [selectedOption, setSelectedOption] = useState(
    getInitialOption(usePlan(), feature),
  );
  const checkout = useCheckout(() => {
    // With a feature, PlansOverlay closes the screen once that feature is unlocked.
    if (!feature) onClose();
  });
  const isWide = useWindowSizeClass() !== "compact";
  const hasLargeHeading =
    useWindowDimensions().height >= LARGE_HEADING_MIN_WINDOW_HEIGHT;
  const { title, message } = describeReason(feature);

  function selectOption(option: PlanOption): void {
    playHaptic("selection");
    setSelectedOption(option);
  }
  const optionsProps = { products, selectedOption, onSelect: selectOption };

  return (
    <>
      <ScreenHeader
        pageTitle="Plans"
        left={<BackButton variant="close" onPress={onClose} />}
        right={
          <Button
            label="Restore purchases"
            variant="text"
            size="compact"
            loading={checkout.activeRequest === "restore"}
            disabled={checkout.activeRequest === "purchase"}
            onPress={checkout.startRestore}
          />
        }
      />
      <ScreenScrollView
        contentClassName={clsx(
          "gap-3 pt-2 pb-3",
          isWide && "max-w-[920px] justify-center",
        )}
      >
        <View className="gap-1.5 px-1 pb-1">
          <Text role="heading" variant={hasLargeHeading ? "display" : "title"}>
            {title}
          </Text>
          <Text className="text-gray-11">{message}</Text>
        </View>
        <PlansNotices products={products} />
        <View
          role="radiogroup"
          aria-label="Plan"
          className={clsx("gap-3", isWide && "flex-row")}
        >
          <View className={clsx(isWide && "flex-1")}>
            <ProCard {...optionsProps} />
          </View>
          <View className={clsx(isWide && "flex-1")}>
            <OtherPlansCard {...optionsProps} />
          </View>
        </View>
      </ScreenScrollView>
      <CheckoutBar
        option={selectedOption}
        products={products}
        checkout={checkout}
        onClose={onClose}
      />
    </>
  );
}
