import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { FilesIcon } from "phosphor-react-native/src/icons/Files";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactElement, useState } from "react";
import { ActionSheet, type SheetAction } from "@/components/ActionSheet";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { DiscardChangesDialog } from "@/components/DiscardChangesDialog";
import { IconButton } from "@/components/IconButton";
import type { QuoteEditor } from "../hooks/useQuoteEditor";
import { SavedQuotesSheet } from "./SavedQuotesSheet";

type MenuOverlay = "actions" | "savedQuotes" | "discard" | "delete";

function listActions(
  editor: QuoteEditor,
  openOverlay: (overlay: MenuOverlay) => void,
): SheetAction[] {
  const { quotes, savedQuote, isSaved } = editor;
  const hasRecord = savedQuote !== undefined;
  return [
    !isSaved && {
      label: "Save quote",
      icon: CheckIcon,
      onPress: editor.saveChanges,
    },
    quotes.length > 0 && {
      label: "Saved quotes",
      description: `${formatCount(quotes.length, "quote")} in this project`,
      icon: FilesIcon,
      onPress: () => openOverlay("savedQuotes"),
    },
    hasRecord && {
      label: "New quote",
      icon: PlusIcon,
      onPress: () => editor.openQuote(null),
    },
    !isSaved && {
      label: "Discard changes",
      icon: ArrowCounterClockwiseIcon,
      onPress: () => openOverlay("discard"),
    },
    hasRecord && {
      label: "Delete quote",
      icon: TrashIcon,
      destructive: true,
      onPress: () => openOverlay("delete"),
    },
  ].filter((action) => action !== false);
}

export function QuoteMenu({ editor }: { editor: QuoteEditor }): ReactElement {
  const { quote, savedQuote } = editor;
  const [overlay, setOverlay] = useState<MenuOverlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <>
      <IconButton
        label="Quote options"
        icon={DotsThreeIcon}
        weight="bold"
        onPress={() => setOverlay("actions")}
      />
      <ActionSheet
        visible={overlay === "actions"}
        title={`Quote ${quote.number}`}
        actions={listActions(editor, setOverlay)}
        onClose={closeOverlay}
      />
      {overlay === "savedQuotes" && (
        <SavedQuotesSheet editor={editor} onClose={closeOverlay} />
      )}
      <DiscardChangesDialog
        visible={overlay === "discard"}
        onClose={closeOverlay}
        onDiscard={() => {
          closeOverlay();
          editor.discardChanges();
        }}
      />
      {savedQuote && (
        <ConfirmDialog
          visible={overlay === "delete"}
          title={`Delete quote ${savedQuote.number}?`}
          message="It is deleted for everyone in this workspace."
          confirmLabel="Delete"
          destructive
          onClose={closeOverlay}
          onConfirm={() => {
            closeOverlay();
            void editor.deleteQuote(savedQuote);
          }}
        />
      )}
    </>
  );
}
