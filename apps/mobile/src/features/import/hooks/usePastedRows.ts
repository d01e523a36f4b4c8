import {
  containsPastedRows,
  resemblesRows,
} from "@sheetwright/core/import/pastedRows";
import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { logger } from "@/lib/logger";
import { getImportRoute } from "@/lib/projectRoutes";
import { getPastedText } from "@/platform/pastedText";
import { pastedRowsStore } from "../pastedRowsStore";

/**
 * Opens the import screen, after `onLeave`, when several rows are pasted into one of `fieldTexts`.
 * A single-line input drops line breaks, so the rows are read from the clipboard.
 */
export function usePastedRows(
  projectId: string,
  fieldTexts: string[],
  onLeave: () => void,
): void {
  // Reading the clipboard can ask for permission, so only text that resembles rows triggers it.
  const hasRowText = fieldTexts.some(resemblesRows);

  const openImport = useEffectEvent(async (): Promise<void> => {
    const text = await getPastedText();
    if (!fieldTexts.some((fieldText) => containsPastedRows(fieldText, text)))
      return;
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
