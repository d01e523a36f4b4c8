import { SlidersHorizontalIcon } from "phosphor-react-native/src/icons/SlidersHorizontal";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { Switch } from "@/components/Switch";

export interface CompareOptions {
  isBestFirst: boolean;
  /** Hides the runs whose inputs differ from those of the run that Compare opened from. */
  requiresSameInputs: boolean;
}

interface CompareOptionsButtonProps {
  options: CompareOptions;
  sourceRunNumber: number;
  onChange: (options: CompareOptions) => void;
}

export function CompareOptionsButton({
  options,
  sourceRunNumber,
  onChange,
}: CompareOptionsButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = [
    {
      name: "isBestFirst",
      title: "Best first",
      subtitle: "By cost, then by cut length",
    },
    {
      name: "requiresSameInputs",
      title: "Same job only",
      subtitle: `Runs with the parts, sheets and settings of run ${sourceRunNumber}`,
    },
  ] as const;

  return (
    <>
      <IconButton
        icon={SlidersHorizontalIcon}
        label="Sort and filter"
        weight={options.requiresSameInputs ? "fill" : "regular"}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Sort and filter"
      >
        <ListSection>
          {rows.map(({ name, title, subtitle }) => (
            <ListRow
              key={name}
              title={title}
              subtitle={subtitle}
              trailing={
                <Switch
                  label={title}
                  value={options[name]}
                  onValueChange={(value) =>
                    onChange({ ...options, [name]: value })
                  }
                />
              }
            />
          ))}
        </ListSection>
      </BottomSheet>
    </>
  );
}
