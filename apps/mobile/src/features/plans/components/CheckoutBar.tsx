import { isAutoRenewing } from "@sheetwright/core/plans/purchases";
import { FAIR_USE_DAILY_LIMIT } from "@sheetwright/core/plans/quota";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { BottomActionBar } from "@/components/BottomActionBar";
import { Button } from "@/components/Button";
import { ExternalLink } from "@/components/ExternalLink";
import { Text } from "@/components/Text";
import { useDependencies } from "@/dependencies";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import type { Checkout } from "../hooks/useCheckout";
import type { ProductsQuery } from "../hooks/useProducts";
import type { PlanOption } from "../planOptions";
import { usePlan } from "../plansContext";
import { PaymentNotice } from "./PaymentNotice";
import { PurchaseButton } from "./PurchaseButton";

const RENEWAL_TERMS: Record<PlanOption, string> = {
  pro_weekly: "Renews weekly until you cancel.",
  pro_monthly: "Renews monthly until you cancel.",
  pro_yearly: "Renews yearly until you cancel.",
  pro_api_monthly: "Renews monthly until you cancel.",
  pass_7_day: "One payment, nothing to cancel.",
  free: "You’re on Free whenever no paid plan is active.",
};
const CANCELLATION_HINT =
  "To return to Free, cancel the subscription in your store’s settings.";

interface CheckoutBarProps {
  option: PlanOption;
  products: ProductsQuery;
  checkout: Checkout;
  onClose: () => void;
}

function RenewalTerms({ option }: { option: PlanOption }): ReactElement {
  const { termsUrl, privacyUrl } = useDependencies();
  const { purchase } = usePlan();
  const isCancelling =
    option === "free" && purchase !== null && isAutoRenewing(purchase);

  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.3}
      className="text-gray-10 text-center"
    >
      {isCancelling ? CANCELLATION_HINT : RENEWAL_TERMS[option]}{" "}
      {termsUrl ? <ExternalLink label="Terms" url={termsUrl} /> : null}
      {termsUrl && privacyUrl ? " · " : null}
      {privacyUrl ? <ExternalLink label="Privacy" url={privacyUrl} /> : null}
      {`\n*Fair use: ${FAIR_USE_DAILY_LIMIT} calculations a day.`}
    </Text>
  );
}

function CheckoutButton({
  option,
  products,
  checkout,
  onClose,
}: CheckoutBarProps): ReactElement {
  const { plan } = usePlan();
  // A second purchase during an open payment would charge the user twice.
  if (checkout.openPaymentStatus)
    return <Button label="Done" variant="secondary" onPress={onClose} />;
  if (option === "free") {
    return (
      <Button
        label={plan === "free" ? "Continue with Free" : "Done"}
        variant="secondary"
        onPress={onClose}
      />
    );
  }
  return (
    <PurchaseButton
      productId={option}
      products={products}
      checkout={checkout}
    />
  );
}

export function CheckoutBar(props: CheckoutBarProps): ReactElement {
  const { notice, openPaymentStatus, dismissPendingPayment } = props.checkout;
  const isWide = useWindowSizeClass() !== "compact";

  return (
    <BottomActionBar>
      {notice && <Banner {...notice} className="py-2" />}
      <View
        className={
          isWide
            ? "flex-row-reverse items-center gap-4"
            : clsx("gap-2", openPaymentStatus && "flex-col-reverse")
        }
      >
        <View className={clsx(isWide && "flex-1")}>
          <CheckoutButton {...props} />
        </View>
        <View className={clsx(isWide && "flex-1")}>
          {openPaymentStatus ? (
            <PaymentNotice
              status={openPaymentStatus}
              onDismiss={dismissPendingPayment}
            />
          ) : (
            <RenewalTerms option={props.option} />
          )}
        </View>
      </View>
    </BottomActionBar>
  );
}
