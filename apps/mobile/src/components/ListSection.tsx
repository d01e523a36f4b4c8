import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";
import type { LabeledAction } from "./types";

interface ListSectionProps {
  title?: string;
  /** The text button opposite the title. */
  action?: LabeledAction & { variant?: "text" | "destructiveText" };
  /** Help text below the card. */
  footer?: string;
  className?: string;
  /** The rows. A divider separates each direct child from the next. */
  children: ReactNode;
}

export function ListSection({
  title,
  action,
  footer,
  className,
  children,
}: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className={twMerge("gap-2", className)}>
      {title ? (
        <View className="flex-row items-center px-1">
          <Text
            role="heading"
            variant="overline"
            className="text-gray-10 flex-1"
          >
            {title}
          </Text>
          {action && (
            <Button
              variant="text"
              size="compact"
              className="-my-3.5 -mr-2"
              {...action}
            />
          )}
        </View>
      ) : null}
      <Card>
        {rows.map((row, index) => (
          <View
            key={row.key}
            className={index > 0 ? "border-gray-4 border-t" : "border-gray-4"}
          >
            {row}
          </View>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" className="text-gray-10 px-1">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
