import type { ReactElement, Ref } from "react";
import { View, type ViewProps } from "react-native";

interface ObscurableViewProps extends ViewProps {
  ref?: Ref<View>;
  isObscured: boolean;
  isHidden?: boolean;
}

/** Fills its parent. While `isObscured`, touches, keyboard focus and screen readers skip it. */
export function ObscurableView({
  isObscured,
  isHidden,
  ...viewProps
}: ObscurableViewProps): ReactElement {
  return (
    <View
      aria-hidden={isObscured}
      inert={isObscured}
      collapsable={false}
      className="absolute inset-0"
      style={{
        pointerEvents: isObscured ? "none" : "auto",
        opacity: isHidden ? 0 : 1,
      }}
      {...viewProps}
    />
  );
}
