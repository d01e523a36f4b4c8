import { router } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ExportAction } from "@/features/export/components/ExportAction";
import { getWorkshopRoute } from "@/features/projects/projectRoutes";
import type { RunResult } from "../runResult";

/** The row of actions under the totals. In a narrow panel, Workshop wraps to a row of its own. */
export function ResultActions({ result }: { result: RunResult }): ReactElement {
  const { project, run } = result;

  return (
    <View className="border-gray-4 flex-row flex-wrap items-center justify-between gap-x-0.5 gap-y-1 border-t pt-3">
      <ExportAction result={result} />
      <Button
        label="Workshop"
        icon={PlayIcon}
        iconWeight="fill"
        disabled={run.sheetsUsed === 0}
        onPress={() => router.navigate(getWorkshopRoute(project.id, run.id))}
        className="grow gap-1.5 px-2.5"
      />
    </View>
  );
}
