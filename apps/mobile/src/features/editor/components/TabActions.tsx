import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { usePaneDimensions } from "@/lib/paneDimensions";
import { getImportRoute } from "@/lib/projectRoutes";
import type { EditorForm } from "../editorForm";

/** In a narrower window, at the default text size, each button shows only its icon or its label. */
const FULL_BUTTONS_MIN_WIDTH = 384;

interface TabActionsProps {
  tab: "sheets" | "parts";
  projectId: string;
  onOpenForm: (form: EditorForm) => void;
}

/** A tab's Add button, after its alternative to typing: Materials or Import. */
export function TabActions({
  tab,
  projectId,
  onOpenForm,
}: TabActionsProps): ReactElement {
  const { width, fontScale } = usePaneDimensions();
  const isNarrow = width / fontScale < FULL_BUTTONS_MIN_WIDTH;
  const isSheetsTab = tab === "sheets";
  const sourceAction = isSheetsTab
    ? {
        label: "Materials",
        icon: StackIcon,
        onPress: () => onOpenForm({ type: "pickMaterial" }),
      }
    : {
        label: "Import",
        icon: FileArrowDownIcon,
        onPress: () => router.push(getImportRoute(projectId)),
      };

  return (
    <View className="flex-1 flex-row items-center justify-end gap-1.5">
      {isNarrow ? (
        <IconButton {...sourceAction} className="-my-1 -mr-1" />
      ) : (
        <Button
          {...sourceAction}
          icon={isSheetsTab ? undefined : sourceAction.icon}
          variant="secondary"
          size="compact"
        />
      )}
      <Button
        label={isSheetsTab ? "Add sheet" : "Add part"}
        icon={isNarrow ? undefined : PlusIcon}
        variant="soft"
        size="compact"
        className="shrink"
        onPress={() =>
          onOpenForm({ type: isSheetsTab ? "addSheet" : "addPart" })
        }
      />
    </View>
  );
}
