import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactElement } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={WarningCircleIcon}
      tone="error"
      title={title}
      message={message}
    >
      <Button
        label="Try again"
        icon={ArrowClockwiseIcon}
        loading={retrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
