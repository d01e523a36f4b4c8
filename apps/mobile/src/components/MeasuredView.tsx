import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useReducer,
  useRef,
} from "react";
import { View, type ViewProps } from "react-native";

export interface Size {
  width: number;
  height: number;
}

interface MeasuredViewProps extends Omit<ViewProps, "children" | "onLayout"> {
  children: (size: Size) => ReactNode;
}

/** Returns `previous` for an unchanged size, and for the empty one that the website reports for a covered screen. */
function reduceSize(previous: Size | null, measured: Size): Size | null {
  const width = Math.round(measured.width);
  const height = Math.round(measured.height);
  const isChanged = width !== previous?.width || height !== previous.height;
  return isChanged && width > 0 ? { width, height } : previous;
}

/** Passes its size to `children`, which must not affect that size. */
export function MeasuredView({
  children,
  ...viewProps
}: MeasuredViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [size, reportSize] = useReducer(reduceSize, null);

  // `onLayout` fires after the first frame, which would be empty.
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view)
      reportSize({ width: view.offsetWidth, height: view.offsetHeight });
  }, []);

  return (
    <View
      ref={viewRef}
      onLayout={(event) => reportSize(event.nativeEvent.layout)}
      {...viewProps}
    >
      {size && children(size)}
    </View>
  );
}
