import { requestEmailCode } from "@sheetwright/core/client/authRequests";
import { useMutation } from "@tanstack/react-query";
import { millisecondsInSecond } from "date-fns/constants";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { showToast } from "@/components/showToast";
import { Text } from "@/components/Text";
import { useApiClient } from "@/features/auth/sessionStoreContext";
import { runUserAction } from "@/lib/runUserAction";
import { useThemeColors } from "@/lib/theme";
import { useCurrentTime } from "@/lib/useCurrentTime";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  /** Skips the delay, for a code that can no longer succeed. */
  isCodeUnusable: boolean;
  onSent: () => void;
}

export function ResendCodeButton({
  email,
  isCodeUnusable,
  onSent,
}: ResendCodeButtonProps): ReactElement {
  const { gray } = useThemeColors();
  const apiClient = useApiClient();
  const now = useCurrentTime(millisecondsInSecond);
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({
    mutationFn: () => requestEmailCode(apiClient, email),
    onSuccess: () => {
      setSentAt(now);
      showToast("We sent a new code");
      onSent();
    },
  });
  const remainingSeconds =
    RESEND_DELAY_SECONDS - differenceInSeconds(now, sentAt);

  if (isCodeUnusable || remainingSeconds <= 0) {
    return (
      <Button
        label="Send a new code"
        variant="text"
        size="compact"
        icon={ArrowClockwiseIcon}
        className="-ml-2 self-start"
        loading={resend.isPending}
        onPress={() => runUserAction(resend.mutateAsync)}
      />
    );
  }
  return (
    <View className="min-h-11 flex-row items-center gap-1.5">
      <ClockIcon size={15} color={gray[10]} />
      <Text variant="footnote" tabular className="text-gray-10">
        Send a new code in 0:{String(remainingSeconds).padStart(2, "0")}
      </Text>
    </View>
  );
}
