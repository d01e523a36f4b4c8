import type { PrintDocument } from "@sheetwright/core/documents/printDocument";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useDependencies } from "@/dependencies";

/** Each update reloads the preview, so updates wait for a pause in typing. */
const DEBOUNCE_MS = 300;

/** Renders `document` as it is printed. `html` keeps its last value while an update is pending. */
export function useDocumentHtml(document: PrintDocument): {
  html: string | undefined;
  isError: boolean;
  retry: () => void;
} {
  const { exporter } = useDependencies();
  const [html, setHtml] = useState<string>();
  const { mutate, isError } = useMutation({
    mutationFn: (nextDocument: PrintDocument) =>
      exporter.renderHtml(nextDocument).then(setHtml),
    gcTime: 0,
  });

  const getDelayMs = useEffectEvent(() =>
    html === undefined ? 0 : DEBOUNCE_MS,
  );
  useEffect(() => {
    const timer = setTimeout(() => mutate(document), getDelayMs());
    return () => clearTimeout(timer);
  }, [document, mutate]);

  return { html, isError, retry: () => mutate(document) };
}
