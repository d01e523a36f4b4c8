import type { ReactElement, Ref } from "react";
import { View, type ViewProps } from "react-native";

interface ObscurableViewProps extends ViewProps {
  ref?: Ref<View>;
  isObscured: boolean;
  /** Blocks touches and keyboard focus; `isObscured` by default. */
  isInert?: boolean;
  isHidden?: boolean;
}

/** Fills its parent. While `isObscured`, screen readers skip it. */
export function ObscurableView({
  isObscured,
  isInert = isObscured,
  isHidden,
  ...viewProps
}: ObscurableViewProps): ReactElement {
  return (
    <View
      aria-hidden={isObscured}
      inert={isInert}
      collapsable={false}
      className="absolute inset-0"
      style={{
        pointerEvents: isInert ? "none" : "auto",
        opacity: isHidden ? 0 : 1,
      }}
      {...viewProps}
    />
  );
}
