import type { PlusIcon } from "phosphor-react-native/src/icons/Plus";

/** Any Phosphor icon: they all have the same type. */
export type IconComponent = typeof PlusIcon;

export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  disabled?: boolean;
}

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}
