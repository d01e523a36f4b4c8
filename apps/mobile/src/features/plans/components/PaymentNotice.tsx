import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { OpenPaymentStatus } from "../hooks/useCheckout";

const NOTICES = {
  pending: {
    title: "Payment pending",
    message: "Your plan starts as soon as the store approves the payment.",
  },
  unverified: {
    title: "Payment received",
    message:
      "Your plan starts as soon as we can reach Sheetwright. There’s no need to pay again.",
  },
};

export function PaymentNotice({
  status,
}: {
  status: OpenPaymentStatus;
}): ReactElement {
  return <Banner icon={ClockIcon} {...NOTICES[status]} />;
}
