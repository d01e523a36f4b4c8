import { type FunctionComponent, memo, type ReactElement } from "react";
import useLatestCallback from "use-latest-callback";

/** Like `memo`, but a new function in the prop `handlerName` causes no render. Events call the latest one. */
export function memoWithHandler<
  Name extends string,
  Props extends Record<Name, (...args: never[]) => unknown>,
>(
  handlerName: Name,
  Component: FunctionComponent<Props>,
): (props: Props) => ReactElement {
  const MemoizedComponent = memo(Component);

  return function StableHandler(props: Props): ReactElement {
    const handler = useLatestCallback(props[handlerName]);
    return <MemoizedComponent {...{ ...props, [handlerName]: handler }} />;
  };
}
