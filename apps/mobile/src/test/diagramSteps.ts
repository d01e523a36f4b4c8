import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { Text as SvgText } from "react-native-svg";

export async function fireGesture(
  name: string,
  events: Parameters<typeof fireGestureHandler>[1],
) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`diagram-${name}`), events);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function tapDiagram({ y }: { y: number }) {
  return fireGesture("tap", [{ state: State.ACTIVE, x: 130, y }]);
}

export function pinchTopEdge(scale: number) {
  const focalPoint = { focalX: 130, focalY: 19 };
  return fireGesture(
    "pinch",
    [1, 1, scale, scale].map((eventScale) => ({
      ...focalPoint,
      scale: eventScale,
    })),
  );
}

export function listDiagramTexts() {
  const diagram = within(screen.getByLabelText(/^Cutting layout/));
  return diagram
    .UNSAFE_getAllByType(SvgText)
    .map((text) => text.props.children);
}

/** Jest has no layout engine, so this reports the size that a phone gives Workshop's diagram. */
export async function layOutStepDiagram() {
  fireEvent(await screen.findByTestId("step-diagram"), "layout", {
    nativeEvent: { layout: { width: 238, height: 440 } },
  });
}
