import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { useWindowLayout } from "@/lib/windowLayout";
import { Screen } from "./Screen";

/** A Screen for a list, which a large window centers at the width of a form. */
export function ColumnScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { isLarge } = useWindowLayout();
  return (
    <Screen className={clsx("w-full self-center", isLarge && "max-w-[640px]")}>
      {children}
    </Screen>
  );
}
