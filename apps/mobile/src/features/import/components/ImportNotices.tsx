import type { ImportSettings } from "@sheetwright/core/import/importSettings";
import {
  findAmbiguousNumber,
  type ImportNotice,
} from "@sheetwright/core/import/listNotices";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import type { ImportDraft } from "../hooks/useImportDraft";
import { SEPARATOR_OPTIONS } from "../importOptions";
import type { PreviewSheet } from "../previewSheet";

interface ImportNoticesProps {
  draft: ImportDraft;
  onOpenSheet: (sheet: PreviewSheet) => void;
}

/** Returns the sheet with the setting that resolves `notice`, if it is not already on screen. */
function getResolvingSheet(
  { kind }: ImportNotice,
  { columns }: ImportSettings,
): PreviewSheet | undefined {
  if (kind === "missingColumn")
    return {
      type: "column",
      field: columns.length === undefined ? "length" : "width",
    };
  if (kind === "noQtyColumn") return { type: "column", field: "qty" };
  return kind === "unreadableText" ? { type: "fileSettings" } : undefined;
}

/** Offers both readings of the first ambiguous number. */
function NumberReadings({ draft }: { draft: ImportDraft }): ReactElement {
  const text = findAmbiguousNumber(draft.rows)?.text ?? "";
  const digits = text.replace(/\D/g, "");

  return (
    <View className="flex-row flex-wrap gap-2 pl-[34px]">
      {SEPARATOR_OPTIONS.map(({ value }) => (
        <Button
          key={value}
          label={
            text.includes(value)
              ? `About ${(Number(digits) / 1000).toFixed(1)}`
              : `Exactly ${digits}`
          }
          variant="secondary"
          size="compact"
          onPress={() =>
            draft.editSettings({
              kind: "decimalSeparator",
              decimalSeparator: value,
            })
          }
        />
      ))}
    </View>
  );
}

export function ImportNotices({
  draft,
  onOpenSheet,
}: ImportNoticesProps): ReactElement {
  const { notices, plan, settings } = draft;
  const isBlocked = notices.some((notice) => notice.isBlocking);
  const unmatchedCount = plan.materials.filter((match) => !match.target).length;

  return (
    <>
      {notices.map((notice) => {
        const sheet = getResolvingSheet(notice, settings);
        return (
          <Banner
            key={notice.kind}
            tone={notice.isBlocking ? "error" : "warning"}
            title={notice.title}
            message={notice.message}
            action={
              sheet && { label: "Choose", onPress: () => onOpenSheet(sheet) }
            }
          >
            {notice.kind === "ambiguousNumber" && (
              <NumberReadings draft={draft} />
            )}
          </Banner>
        );
      })}
      {!isBlocked && unmatchedCount > 0 && (
        <Banner
          icon={StackIcon}
          title={`${formatCount(unmatchedCount, "material needs", "materials need")} a sheet`}
          className="py-2"
          action={{
            label: "Match",
            onPress: () => onOpenSheet({ type: "materials" }),
          }}
        />
      )}
    </>
  );
}
