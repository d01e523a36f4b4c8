import {
  assertFileSize,
  ImportError,
} from "@sheetwright/core/import/importError";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useMutation } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { useEffect } from "react";
import { useDependencies } from "@/dependencies";
import { logger } from "@/lib/logger";
import { runUserAction } from "@/lib/runUserAction";
import type { PickedFile } from "@/platform/filePicker/filePicker";
import {
  type ImportSource,
  type LoadedPartList,
  loadPartList,
} from "../actions/loadPartList";
import { loadWorkbookReader } from "../actions/loadWorkbookReader";
import { pastedRowsStore } from "../pastedRowsStore";

export interface PartListLoader {
  partList: LoadedPartList | undefined;
  error: Error | null;
  isReading: boolean;
  /** Distinguishes one load from the next. */
  requestedAtMs: number;
  chooseFile: () => void;
  pasteRows: () => void;
}

function createFileSource(file: PickedFile): ImportSource {
  return {
    fileName: file.name,
    async readContent() {
      assertFileSize(file.byteCount);
      return file.readBytes();
    },
  };
}

export function usePartListLoader(projectUnit: LengthUnit): PartListLoader {
  const { filePicker } = useDependencies();
  const {
    data: partList,
    error,
    isPending,
    submittedAt,
    mutate: loadSource,
  } = useMutation({
    mutationFn: (source: ImportSource) => loadPartList(source, projectUnit),
    gcTime: 0,
    onError(loadError) {
      if (!(loadError instanceof ImportError))
        logger.warn("Reading the part list failed", loadError);
    },
  });

  useEffect(() => {
    const { text } = pastedRowsStore.getState();
    if (text === null) return;
    pastedRowsStore.setState({ text: null });
    loadSource({ fileName: null, readContent: async () => text });
  }, [loadSource]);

  return {
    partList,
    error,
    isReading: isPending,
    requestedAtMs: submittedAt,
    chooseFile: () =>
      runUserAction(async () => {
        const [file] = await Promise.all([
          filePicker.pickFile(),
          // The reader loads while the user chooses the file. `loadSource` reports its failure.
          loadWorkbookReader().catch(() => undefined),
        ]);
        if (file) loadSource(createFileSource(file));
      }),
    pasteRows: () =>
      loadSource({ fileName: null, readContent: () => getStringAsync() }),
  };
}
