import { getFinishedGeometry } from "@sheetwright/core/bands/cutOutline";
import { describeFinishedSize } from "@sheetwright/core/bands/describeSizes";
import type { DiagramTarget } from "@sheetwright/core/diagram/findTarget";
import {
  describePartOptions,
  formatPartHeading,
} from "@sheetwright/core/editor/describePart";
import { describeMemberships } from "@sheetwright/core/grainSets/describeSet";
import { listDistinctParts } from "@sheetwright/core/grainSets/placedSets";
import {
  formatMeasure,
  getAreaMeasure,
  getBandLengthMeasure,
} from "@sheetwright/core/runs/formatFigures";
import type {
  PlacedPart,
  ResolvedLayout,
} from "@sheetwright/core/runs/resolveLayouts";
import { getBandLengthMm } from "@sheetwright/core/shapes/edgeLengths";
import { formatLength, formatSize } from "@sheetwright/core/units/formatLength";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatInteger } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { CuttingRun } from "@sheetwright/core/workshop/cuttingRun";
import {
  getReusableArea,
  MIN_REUSABLE_OFFCUT_MM,
} from "@sheetwright/solver/cutPlan/reusableOffcuts";
import type { Rectangle } from "@sheetwright/solver/model/layout";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListSection } from "@/components/ListSection";
import { Metric } from "@/components/Metric";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import { LayoutOffcuts } from "@/features/remnants/components/LayoutOffcuts";

interface DetailsProps {
  layout: ResolvedLayout;
  cuttingRun: CuttingRun | undefined;
  unit: LengthUnit;
  /** Undefined when the target cannot be recut. */
  onRecut?: () => void;
  onClose: () => void;
}

function SizeRow({
  size,
  description,
  children,
}: {
  size: string;
  description: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="title">{size}</Text>
        <Text variant="footnote" className="text-gray-10">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

function MetricRow({
  valuesByLabel,
}: {
  valuesByLabel: Record<string, string>;
}): ReactElement {
  return (
    <View className="flex-row gap-3 px-4 py-3">
      {Object.entries(valuesByLabel).map(([label, value]) => (
        <Metric
          key={label}
          label={label}
          value={value}
          size="compact"
          className="flex-1"
        />
      ))}
    </View>
  );
}

function PartDetailsSheet({
  part,
  rotated,
  layout,
  unit,
  onRecut,
  onClose,
}: PlacedPart & DetailsProps): ReactElement {
  const instanceCount = layout.placements.filter(
    ({ partId }) => partId === part.id,
  ).length;
  const bandLengthMm = getBandLengthMm({
    ...part,
    ...getFinishedGeometry(part),
  });

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title={formatPartHeading(part)}
      accessory={part.groupName ? <Badge label={part.groupName} /> : null}
    >
      <ListSection>
        <SizeRow
          size={formatSize(part.lengthMm, part.widthMm, unit)}
          description={[
            describeFinishedSize(part, unit),
            describeMemberships(listDistinctParts(layout)).get(part.id),
            describePartOptions(part),
          ]
            .filter(Boolean)
            .join(" · ")}
        >
          <PartGlyph part={part} />
        </SizeRow>
        <MetricRow
          valuesByLabel={{
            "On this sheet": `${formatInteger(instanceCount)} of ${formatInteger(part.qty)}`,
            Rotated: rotated ? "90°" : "No",
            Band:
              bandLengthMm > 0
                ? formatMeasure(getBandLengthMeasure(bandLengthMm))
                : "None",
          }}
        />
      </ListSection>
      {onRecut && (
        <Button
          label="Mark as spoiled"
          variant="secondary"
          icon={ArrowsClockwiseIcon}
          onPress={onRecut}
        />
      )}
    </BottomSheet>
  );
}

function OffcutDetailsSheet({
  bounds,
  layout,
  cuttingRun,
  unit,
  onClose,
}: DetailsProps & { bounds: Rectangle }): ReactElement {
  const { stock, offcuts } = layout;
  const isReusable = getReusableArea(bounds) > 0;
  const minSize = formatSize(
    MIN_REUSABLE_OFFCUT_MM,
    MIN_REUSABLE_OFFCUT_MM,
    unit,
  );

  return (
    <BottomSheet
      visible
      onClose={onClose}
      title="Offcut"
      accessory={
        isReusable ? (
          <Badge tone="success" label="Usable" />
        ) : (
          <Badge label="Scrap" />
        )
      }
    >
      <ListSection
        footer={
          isReusable ? undefined : `An offcut counts as usable from ${minSize}.`
        }
      >
        <SizeRow
          size={formatSize(bounds.w, bounds.h, unit)}
          description={formatMaterial(stock, unit)}
        />
        <MetricRow
          valuesByLabel={{
            Area: formatMeasure(getAreaMeasure(bounds.w * bounds.h, unit)),
            Grain: stock.hasGrain
              ? `Along ${formatLength(bounds.w, unit)}`
              : "None",
          }}
        />
      </ListSection>
      {isReusable && cuttingRun && (
        <LayoutOffcuts
          run={cuttingRun}
          layout={layout}
          unit={unit}
          offcutIndex={offcuts.indexOf(bounds)}
        />
      )}
    </BottomSheet>
  );
}

export function TargetDetailsSheet({
  target,
  ...detailsProps
}: DetailsProps & { target: DiagramTarget }): ReactElement {
  // A scanned label names the part as it was cut, and the layout says whether it is still needed.
  const layoutPart = detailsProps.layout.placedParts.find(
    ({ part }) => part.id === target.part?.id,
  )?.part;
  return target.part ? (
    <PartDetailsSheet
      {...target}
      {...detailsProps}
      part={layoutPart ?? target.part}
    />
  ) : (
    <OffcutDetailsSheet bounds={target.bounds} {...detailsProps} />
  );
}
