import type { ShapeForm } from "./hooks/useShapeForm";

export interface PickerLayoutProps {
  form: ShapeForm;
  partName: string;
  onClose: () => void;
}
