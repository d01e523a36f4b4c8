import type { OpenPaymentStatus } from "@sheetwright/core/plans/openPayment";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";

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

interface PaymentNoticeProps {
  status: OpenPaymentStatus;
  onDismiss: () => void;
}

export function PaymentNotice({
  status,
  onDismiss,
}: PaymentNoticeProps): ReactElement {
  return (
    <Banner icon={ClockIcon} {...NOTICES[status]}>
      {status === "pending" && (
        <Button
          label="My payment was declined"
          variant="secondary"
          size="compact"
          onPress={onDismiss}
        />
      )}
    </Banner>
  );
}
