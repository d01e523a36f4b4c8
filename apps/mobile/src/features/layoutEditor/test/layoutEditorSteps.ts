import { fitDiagram } from "@sheetwright/core/diagram/buildDiagram";
import { transformRectangle } from "@sheetwright/core/diagram/transform";
import type { Point } from "@sheetwright/core/shapes/outline";
import { createDraft } from "@sheetwright/core/test/draftFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { createProjectStorage } from "@/test/createProjectStorage";
import { fireGesture } from "@/test/diagramSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";

const SURFACE = { width: 374, height: 540 };
const TRANSFORM = fitDiagram(
  { x: 0, y: 0, w: 2440, h: 1220 },
  { x: 0, y: 0, w: SURFACE.width, h: SURFACE.height },
  true,
);
/** A finger holds a part this far from its top left corner, on both axes. */
const TOUCH_OFFSET_MM = 150;

/** Opens the editor from the Result of a `createDraft` run. */
export async function renderLayoutEditor(
  spec?: Parameters<typeof createDraft>[0],
  options?: Parameters<typeof renderApp>[0],
) {
  const { inputs, content } = createDraft(spec);
  const run = createUnsavedRun(inputs, { content });
  const app = await renderApp({
    storage: await createProjectStorage([inputs], [run]),
    initialUrl: `/projects/${run.projectId}/runs/${run.id}`,
    ...options,
  });
  await pressButton(app.user, "Edit");
  fireEvent(await screen.findByTestId("drawing-surface"), "layout", {
    nativeEvent: { layout: SURFACE },
  });
  return app;
}

function getTouch({ x, y }: Point) {
  const touch = transformRectangle(TRANSFORM, {
    x: x + TOUCH_OFFSET_MM,
    y: y + TOUCH_OFFSET_MM,
    w: 0,
    h: 0,
  });
  return { x: touch.x, y: touch.y };
}

/** Positions are those of a part's top left corner, in mm. */
export function dragPart(
  start: Point,
  end: Point,
  endState: State = State.END,
) {
  return fireGesture("drag", [
    { state: State.BEGAN, ...getTouch(start) },
    { state: State.ACTIVE, ...getTouch(start) },
    { state: State.ACTIVE, ...getTouch(end) },
    { state: endState, ...getTouch(end) },
  ]);
}

function callDragHandler(callbackName: string, position: Point) {
  return act(async () => {
    getByGestureTestId("diagram-drag").handlers[callbackName](
      getTouch(position),
    );
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function touchPart(position: Point) {
  return callDragHandler("onBegin", position);
}

export function liftTouchedPart(position: Point) {
  return callDragHandler("onStart", position);
}

/** Leaves the finger down, which `fireGestureHandler` cannot. */
export async function dragPartWithoutDrop(start: Point, ...positions: Point[]) {
  await touchPart(start);
  await liftTouchedPart(start);
  for (const position of positions) await callDragHandler("onChange", position);
}

export function pressPart(gestureName: "tap" | "long-press", position: Point) {
  return fireGesture(gestureName, [
    { state: State.ACTIVE, ...getTouch(position) },
  ]);
}

export function getSaveButton() {
  return screen.getByRole("button", { name: "Save" });
}
