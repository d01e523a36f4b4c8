import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import type { ReactElement } from "react";
import { BackButton } from "@/components/BackButton";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useDefaultUnit } from "@/features/auth/hooks/useDefaultUnit";
import { getEditorRoute } from "@/lib/projectRoutes";
import { usePartListLoader } from "../hooks/usePartListLoader";
import { ImportPreview } from "./ImportPreview";
import { SourcePrompt } from "./SourcePrompt";

/** Imports into the project of `inputs` or, without it, into a new project. */
export function ImportScreen({
  inputs,
}: {
  inputs?: ProjectInputs;
}): ReactElement {
  const defaultUnit = useDefaultUnit();
  const projectUnit = inputs?.project.unit ?? defaultUnit;
  const loader = usePartListLoader(projectUnit);

  return (
    <Screen>
      <ScreenHeader
        title="Import parts"
        subtitle={inputs?.project.name ?? "New project"}
        left={
          <BackButton
            variant="close"
            fallbackHref={inputs && getEditorRoute(inputs.project.id)}
          />
        }
      />
      {loader.partList ? (
        <ImportPreview
          key={loader.requestedAtMs}
          partList={loader.partList}
          loader={loader}
          inputs={inputs}
          projectUnit={projectUnit}
        />
      ) : (
        <SourcePrompt loader={loader} />
      )}
    </Screen>
  );
}
