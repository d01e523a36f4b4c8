import { render, userEvent } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { AppProviders } from "@/components/AppProviders";
import { resetOverlays } from "./resetOverlays";

/** Renders `element` inside the design system's providers, with fake timers and without routes. */
export function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  resetOverlays();
  render(element, { wrapper: AppProviders });
  return { user: userEvent.setup() };
}
