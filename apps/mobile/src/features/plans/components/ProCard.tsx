import { SHAPES } from "@sheetwright/core/shapes/catalog";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { InfinityIcon } from "phosphor-react-native/src/icons/Infinity";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useThemeColors } from "@/lib/theme";
import type { PlanOptionsProps } from "../planOptions";
import { usePlan } from "../plansContext";
import { PeriodTile } from "./PeriodTile";
import { RadioMark } from "./RadioMark";

const BENEFITS = [
  { icon: InfinityIcon, label: "Unlimited projects and calculations*" },
  { icon: LayoutIcon, label: "Nested and multi-stage cutting" },
  { icon: ShapesIcon, label: `All ${SHAPES.length} part shapes` },
  { icon: FileTextIcon, label: "Exports without a watermark" },
];

const PERIODS = [
  { productId: "pro_weekly", label: "Weekly" },
  { productId: "pro_monthly", label: "Monthly" },
  { productId: "pro_yearly", label: "Yearly" },
] as const;

export function ProCard(props: PlanOptionsProps): ReactElement {
  const { selectedOption, onSelect } = props;
  const { accent } = useThemeColors();
  const { plan, purchase } = usePlan();
  const isGranted = plan === "pro" && purchase?.source === "web";
  const isSelected = PERIODS.some(
    ({ productId }) => productId === selectedOption,
  );

  return (
    <Card
      className={
        isSelected
          ? "border-accent-9 border-2 px-[15px] pt-0.5 pb-[15px]"
          : "px-4 pt-[3px] pb-4"
      }
    >
      <Touchable
        onPress={() => onSelect(isSelected ? selectedOption : "pro_yearly")}
        className="min-h-11 flex-row items-center gap-3 py-1.5"
      >
        <RadioMark isSelected={isSelected} />
        <Text variant="headline">Pro</Text>
        <View className="flex-1">
          {isGranted ? (
            <Badge label="Your plan" className="self-end" />
          ) : (
            <Text variant="caption" className="text-gray-10 text-right">
              In the app and on the website
            </Text>
          )}
        </View>
      </Touchable>
      {BENEFITS.map(({ icon: Icon, label }) => (
        <View
          key={label}
          className="min-h-8 flex-row items-center gap-3.5 py-1 pl-0.5"
        >
          <Icon size={18} weight="bold" color={accent[9]} />
          <Text variant="label" className="flex-1">
            {label}
          </Text>
        </View>
      ))}
      <View className="mt-5 flex-row gap-2">
        {PERIODS.map((period) => (
          <PeriodTile key={period.productId} {...period} {...props} />
        ))}
      </View>
    </Card>
  );
}
