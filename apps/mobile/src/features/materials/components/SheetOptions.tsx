import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/Chip";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import { Text } from "@/components/Text";
import type { SheetFormController } from "../hooks/useSheetForm";

const OPTIONAL_FIELDS = [
  {
    name: "minBreakOffMm",
    chipLabel: "Break-off width",
    help: "For glass: no cut leaves a strip too thin to snap off.",
  },
  {
    name: "allowanceMm",
    chipLabel: "Grinding or planing allowance",
    help: "Parts are cut this much larger, for grinding or planing.",
  },
] as const;

/** The settings that few shops need. Each is a chip until it is used. */
export function SheetOptions({
  keypad,
  hasEdgeTrims,
  toggleEdgeTrims,
  showField,
}: SheetFormController): ReactElement {
  const hiddenFields = OPTIONAL_FIELDS.filter(
    ({ name }) => keypad.fields[name].isHidden,
  );
  const shownFields = OPTIONAL_FIELDS.filter(
    (field) => !hiddenFields.includes(field),
  );

  return (
    <>
      {shownFields.map(({ name, help }) => (
        <Fragment key={name}>
          <DimensionFieldRow keypad={keypad} names={[name]} />
          <Text variant="caption" className="text-gray-10 px-1">
            {help}
          </Text>
        </Fragment>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={hasEdgeTrims ? "Same trim all round" : "Trim per edge"}
          icon={hasEdgeTrims ? undefined : PlusIcon}
          onPress={toggleEdgeTrims}
        />
        {hiddenFields.map(({ name, chipLabel }) => (
          <Chip
            key={name}
            label={chipLabel}
            icon={PlusIcon}
            onPress={() => showField(name)}
          />
        ))}
      </View>
    </>
  );
}
