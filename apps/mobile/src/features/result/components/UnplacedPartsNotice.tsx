import { countUnplacedParts } from "@sheetwright/core/runs/partCounts";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { BottomSheet } from "@/components/BottomSheet";
import { Text } from "@/components/Text";
import type { RunResult } from "@/features/runs/runResult";
import { describeMissingSheets } from "../describeMissingSheets";
import { PartCountList } from "./PartCountList";

export function UnplacedPartsNotice({
  result,
}: {
  result: RunResult;
}): ReactElement {
  const { project, content, figures, missingSheets } = result;
  const [isListOpen, setIsListOpen] = useState(false);
  const missingSheetsText = describeMissingSheets(missingSheets);

  return (
    <>
      <Banner
        tone="error"
        title={`${formatCount(figures.unplacedCount, "part")} not placed`}
        message={missingSheetsText}
        action={{ label: "Show", onPress: () => setIsListOpen(true) }}
        className="py-2"
      />
      {isListOpen && (
        <BottomSheet
          visible
          onClose={() => setIsListOpen(false)}
          title="Parts not placed"
          scrollable={false}
        >
          <Text variant="footnote" className="text-gray-11 pb-1">
            {`${missingSheetsText} Then update the stock under Sheets and calculate again.`}
          </Text>
          <PartCountList
            partCounts={countUnplacedParts(content)}
            unit={project.unit}
          />
        </BottomSheet>
      )}
    </>
  );
}
