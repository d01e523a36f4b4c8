import { SHAPES } from "@sheetwright/core/shapes/catalog";
import {
  SHAPE_CATEGORIES,
  type ShapeCategory,
} from "@sheetwright/core/shapes/shape";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactElement, useState } from "react";
import { ScrollView } from "react-native";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import type { ShapeForm } from "../hooks/useShapeForm";
import { ShapeGrid } from "./ShapeGrid";

interface ShapeCatalogProps {
  form: ShapeForm;
  width: number;
  onClose: () => void;
}

/** The picker's header, category chips and grid. */
export function ShapeCatalog({
  form,
  width,
  onClose,
}: ShapeCatalogProps): ReactElement {
  const [category, setCategory] = useState<ShapeCategory | null>(null);
  const shapes = category
    ? SHAPES.filter((shape) => shape.category === category)
    : SHAPES;

  return (
    <>
      <ScreenHeader
        title="Shape"
        fade={false}
        subtitle={`${shapes.length} shapes · sizes in ${form.unit === "in" ? "inches" : form.unit}`}
        left={<IconButton icon={XIcon} label="Close" onPress={onClose} />}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          className="-mx-4 -mt-1"
          contentContainerClassName="gap-1.5 px-4 pt-1 pb-2"
        >
          {[null, ...SHAPE_CATEGORIES].map((option) => (
            <Chip
              key={option ?? "All"}
              label={option ?? "All"}
              selected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ScrollView>
      </ScreenHeader>
      <ShapeGrid
        key={category}
        shapes={shapes}
        selectedShape={form.shape}
        width={width}
        onSelect={form.selectShape}
      />
    </>
  );
}
