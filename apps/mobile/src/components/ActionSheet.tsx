import type { ReactElement, ReactNode } from "react";
import { BottomSheet } from "./BottomSheet";
import { ListRow } from "./ListRow";
import { ListSection } from "./ListSection";
import type { LabeledAction } from "./types";

export interface SheetAction extends LabeledAction {
  description?: string;
  destructive?: boolean;
  /** Shown on the right, such as a Badge. */
  trailing?: ReactNode;
}

interface ActionSheetProps {
  visible: boolean;
  /** Also called before an action's `onPress`, which can therefore open another sheet. */
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  visible,
  onClose,
  title,
  actions,
}: ActionSheetProps): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={title}
      action={{ label: "Cancel", onPress: onClose }}
    >
      <ListSection>
        {actions.map(({ label, description, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
