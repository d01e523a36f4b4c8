import type { ReactElement, Ref } from "react";
import { useDeferredValue } from "react";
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
  // A browser restyles every descendant for these, so they follow the first frame of the overlay above.
  const isInert = useDeferredValue(isObscured) && isObscured;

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
