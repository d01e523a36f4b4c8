import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { getImportRoute } from "@/features/import/importRoutes";
import type { EditorForm } from "../editorForm";

/** In a narrower window, at the default text size, the button shows only its icon. */
const LABEL_MIN_WIDTH = 384;

interface TabSourceButtonProps {
  tab: "sheets" | "parts";
  projectId: string;
  onOpenForm: (form: EditorForm) => void;
}

/** The alternative to typing: Materials on the Sheets tab, Import on the Parts tab. */
export function TabSourceButton({
  tab,
  projectId,
  onOpenForm,
}: TabSourceButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const action =
    tab === "sheets"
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

  if (width / fontScale < LABEL_MIN_WIDTH)
    return <IconButton {...action} className="-my-1 -mr-1.5 ml-auto" />;
  return (
    <Button
      {...action}
      icon={tab === "parts" ? action.icon : undefined}
      variant="secondary"
      size="compact"
      className="ml-auto"
    />
  );
}
