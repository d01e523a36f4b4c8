import {
  IMPORT_FAILURES,
  ImportError,
} from "@sheetwright/core/import/importError";
import { reloadAppAsync } from "expo";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useThemeColors } from "@/lib/theme";
import type { PartListLoader } from "../hooks/usePartListLoader";
import { ReaderLoadError } from "../readerLoadError";
import { ImportIllustration } from "./ImportIllustration";

/** The screen's body until a list is loaded: the invitation, the wait or the refusal. */
export function SourcePrompt({
  loader,
}: {
  loader: PartListLoader;
}): ReactElement {
  const { accent } = useThemeColors();
  const { error } = loader;

  if (loader.isReading) {
    return (
      <EmptyState
        illustration={<ActivityIndicator size="large" color={accent[9]} />}
        title="Reading your list"
        message="You will see every row before anything is added."
      />
    );
  }

  if (error instanceof ReaderLoadError) {
    return (
      <EmptyState
        icon={ArrowsClockwiseIcon}
        tone="neutral"
        title="Reload to import"
        message="Sheetwright has been updated or didn’t load completely. Your work is saved, and nothing was imported."
      >
        <Button label="Reload" onPress={() => reloadAppAsync()} />
      </EmptyState>
    );
  }

  const buttons = (
    <>
      <Button
        label={error ? "Choose another file" : "Choose a file"}
        icon={FileArrowDownIcon}
        onPress={loader.chooseFile}
      />
      <Button
        label="Paste rows"
        icon={ClipboardTextIcon}
        variant="secondary"
        onPress={loader.pasteRows}
      />
    </>
  );

  if (error) {
    const { title, message } =
      error instanceof ImportError
        ? IMPORT_FAILURES[error.failure]
        : {
            title: "Couldn’t read the list",
            message:
              "Check that the file is on this device, or that pasting is allowed.",
          };
    return (
      <EmptyState
        icon={FileXIcon}
        tone="error"
        title={title}
        message={`${message} Nothing was imported.`}
      >
        {buttons}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<ImportIllustration />}
      title="Bring in your part list"
      message="Use a CSV or Excel file, or rows copied from a spreadsheet."
    >
      {buttons}
    </EmptyState>
  );
}
