import type { DiagramView } from "@sheetwright/core/diagram/scene";
import { applyZoom, type Zoom } from "@sheetwright/core/diagram/transform";
import {
  convertSheetToLayout,
  removeGroups,
} from "@sheetwright/core/layoutEditing/draftSheet";
import { drawEditorMarks } from "@sheetwright/core/layoutEditing/drawEditorMarks";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { Drawing } from "@/components/Drawing";
import type { Size } from "@/components/MeasuredView";
import { StaticDiagram } from "@/features/diagram/components/StaticDiagram";
import { ZoomViewport } from "@/features/diagram/components/ZoomViewport";
import { createZoomGesture } from "@/features/diagram/createZoomGesture";
import { useZoom } from "@/features/diagram/hooks/useZoom";
import { useThemeColors } from "@/lib/theme";
import { useDragGesture } from "../hooks/useDragGesture";
import type { LayoutEditor } from "../hooks/useLayoutEditor";
import { usePressGestures } from "../hooks/usePressGestures";
import { useEditorContext } from "../layoutEditorContext";
import { DraggedGroup } from "./DraggedGroup";

/** One finger drags. */
const MIN_PAN_POINTER_COUNT = 2;

interface EditorDiagramProps {
  size: Size;
  isSnapEnabled: boolean;
  /** Replaces a screen reader's double tap, which would rotate the part at the center. */
  onActivate: () => void;
}

/** The dragged group already shows where it was dropped, so the redraw follows the notice and the toolbar. */
function useDeferredDrop(editor: LayoutEditor): LayoutEditor {
  const deferredEditor = useDeferredValue(editor);
  const isDropping = deferredEditor.feedback.drag && !editor.feedback.drag;
  return isDropping ? deferredEditor : editor;
}

/** Three layers: the diagram, which a drag leaves untouched, the editor's marks and the dragged group. */
export function EditorDiagram({
  size,
  isSnapEnabled,
  onActivate,
}: EditorDiagramProps): ReactElement {
  const editor = useEditorContext();
  const { sheet, unit, feedback, draft, draftProblems } =
    useDeferredDrop(editor);
  const { sheetIndex, selectedGroup } = draft;
  const palette = useThemeColors();
  const controls = useZoom(sheet.stock.bounds, size, sheetIndex);
  const drag = useDragGesture(editor, controls, isSnapEnabled);
  const { tap, longPress } = usePressGestures(editor, controls);
  const gesture = Gesture.Race(
    createZoomGesture(controls, MIN_PAN_POINTER_COUNT),
    // A finger that rests before it moves still drags.
    Gesture.Simultaneous(drag.gesture, longPress),
    tap,
  );

  const detachedGroups = useMemo(() => {
    const problems = draftProblems.filter(
      (problem) => problem.sheetIndex === sheetIndex,
    );
    return sheet.groups.filter((group) =>
      problems.some((problem) => problem.group === group),
    );
  }, [sheet, sheetIndex, draftProblems]);
  const layout = useMemo(
    () => convertSheetToLayout(removeGroups(sheet, detachedGroups), sheetIndex),
    [sheet, sheetIndex, detachedGroups],
  );
  const marks = { ...feedback, detachedGroups, selectedGroup };
  // Mounted at the touch, so that the UI thread lifts it without waiting for a render.
  const draggedGroup = drag.touchedGroup ?? feedback.drag?.origin;

  function getView(zoom: Zoom): DiagramView {
    const viewport = { x: 0, y: 0, w: size.width, h: size.height };
    return {
      layout,
      viewport,
      palette,
      transform: applyZoom(controls.fitTransform, zoom),
    };
  }

  return (
    <ZoomViewport
      controls={controls}
      gesture={gesture}
      aria-label={`Editable layout of sheet ${sheetIndex + 1}`}
      accessibilityHint="Opens the list of parts to move"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      renderDrawing={(zoom, labels) => (
        <>
          <StaticDiagram
            layout={layout}
            unit={unit}
            hasRulers
            zoom={zoom}
            labels={labels}
            {...size}
          />
          <View className="absolute inset-0">
            <Drawing
              primitives={drawEditorMarks(getView(zoom), marks, unit)}
              {...size}
            />
          </View>
        </>
      )}
    >
      {draggedGroup && (
        <DraggedGroup
          group={draggedGroup}
          sheetView={getView(controls.committedZoom)}
          unit={unit}
          liveFrame={drag.liveFrame}
        />
      )}
    </ZoomViewport>
  );
}
