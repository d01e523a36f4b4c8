import type { RenderedDocument } from "@sheetwright/core/documents/printDocument";
import {
  type Resumable,
  runInSlices,
} from "@sheetwright/core/documents/resumable";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDependencies } from "@/dependencies";

/** Each update reloads the preview, so updates wait for a pause in typing. */
const DEBOUNCE_MS = 300;

/** Renders a document as it is printed. `html` keeps its last value while an update is pending. */
export function useDocumentHtml(
  buildDocument: () => Resumable<RenderedDocument>,
): {
  html: string | undefined;
  isError: boolean;
  retry: () => void;
} {
  const { exporter } = useDependencies();
  const [html, setHtml] = useState<string>();
  const abortControllerRef = useRef<AbortController>(null);
  const { mutate, isError } = useMutation({
    mutationFn: async (builder: Resumable<RenderedDocument>) => {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const document = await runInSlices(builder, { signal });
      if (document) setHtml(await exporter.renderHtml(document));
    },
    gcTime: 0,
  });

  const getDelayMs = useEffectEvent(() =>
    html === undefined ? 0 : DEBOUNCE_MS,
  );
  useEffect(() => {
    const timer = setTimeout(() => mutate(buildDocument()), getDelayMs());
    return () => {
      clearTimeout(timer);
      abortControllerRef.current?.abort();
    };
  }, [buildDocument, mutate]);

  return { html, isError, retry: () => mutate(buildDocument()) };
}
