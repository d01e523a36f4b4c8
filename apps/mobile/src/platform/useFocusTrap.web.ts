import { type RefObject, useEffect, useState } from "react";
import type { FocusTrapState } from "./useFocusTrap";

/** The elements that opened an overlay and have not regained the focus, oldest first. */
const openers: HTMLElement[] = [];

function canReceiveFocus(element: Element | null): boolean {
  return (
    element !== null &&
    element !== document.body &&
    element.getClientRects().length > 0 &&
    !element.closest("[inert]")
  );
}

/** If one overlay replaced another, its opener is gone, and the focus returns to the earlier one. */
function restoreFocus(): void {
  const index = openers.map(canReceiveFocus).lastIndexOf(true);
  if (index === -1) return;
  const [opener] = openers.splice(index);
  if (!canReceiveFocus(document.activeElement))
    opener.focus({ preventScroll: true });
}

/** Moves the focus to the opposite end of `layer` when Tab would leave it. */
function wrapFocus(layer: HTMLElement, event: KeyboardEvent): void {
  const tabStops = [
    ...layer.querySelectorAll<HTMLElement>(":not(:disabled)"),
  ].filter((element) => element.tabIndex >= 0 && canReceiveFocus(element));
  if (event.shiftKey) tabStops.reverse();
  if (
    document.activeElement !== layer &&
    document.activeElement !== tabStops.at(-1)
  )
    return;
  event.preventDefault();
  tabStops.at(0)?.focus();
}

/** Keeps the keyboard focus in the top overlay's layer and returns it to the opener on close. */
export function useFocusTrap(
  layerRef: RefObject<HTMLElement | null>,
  { isOpen, isTop }: FocusTrapState,
): void {
  // Read during the first render, before an input in the layer takes the focus.
  const [opener] = useState(document.activeElement);

  useEffect(() => {
    if (!isOpen) restoreFocus();
    else if (opener instanceof HTMLElement) openers.push(opener);
  }, [isOpen, opener]);

  useEffect(() => {
    const layer = layerRef.current;
    if (!layer || !isTop) return;

    // Runs after `restoreFocus` of an overlay that closed in the same commit.
    queueMicrotask(() => {
      if (!layer.contains(document.activeElement))
        layer.focus({ preventScroll: true });
    });
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === "Tab") wrapFocus(layer, event);
    };
    layer.addEventListener("keydown", handleKeyDown);
    return () => layer.removeEventListener("keydown", handleKeyDown);
  }, [layerRef, isTop]);
}
