/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

import "react-native";

declare module "react-native" {
  interface ViewProps {
    /** Web only: removes the subtree from keyboard focus and pointer input. */
    inert?: boolean;
  }
}
