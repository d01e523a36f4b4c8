import type {
  PartDraft,
  PartFormValues,
} from "@sheetwright/core/editor/partForm";
import {
  containsPastedRows,
  resemblesRows,
} from "@sheetwright/core/import/pastedRows";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { type Control, useWatch } from "react-hook-form";
import { logger } from "@/lib/logger";
import { getImportRoute } from "@/lib/projectRoutes";
import { getPastedText } from "@/platform/pastedText";
import { pastedRowsStore } from "../pastedRowsStore";

/**
 * Opens the import screen, after `onLeave`, when several rows are pasted into a field of the part form.
 * A single-line input drops line breaks, so the rows are read from the clipboard.
 */
export function usePastedRows(
  projectId: string,
  control: Control<PartFormValues, unknown, PartDraft>,
  onLeave: () => void,
): void {
  // Reading the clipboard can ask for permission, so only text that resembles rows triggers it.
  const rowTexts = useWatch({
    control,
    compute: ({ name, lengthMm, widthMm, qty }) =>
      [name, lengthMm, widthMm, qty].filter(resemblesRows),
  });
  const hasRowText = rowTexts.length > 0;

  const openImport = useEffectEvent(async (): Promise<void> => {
    const text = await getPastedText();
    if (!rowTexts.some((rowText) => containsPastedRows(rowText, text))) return;
    pastedRowsStore.setState({ text });
    onLeave();
    router.push(getImportRoute(projectId));
  });

  useEffect(() => {
    if (hasRowText)
      openImport().catch((error: unknown) =>
        logger.warn("Clipboard read failed", error),
      );
  }, [hasRowText]);
}
