import { act, screen, type userEvent } from "@testing-library/react-native";
import { logger } from "@/lib/logger";

export type User = ReturnType<typeof userEvent.setup>;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole("heading", { name });
}

export async function selectOption(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole("radio", { name }));
}

/** Keeps the warning about a failure that the test causes out of Jest's output. */
export function suppressNextWarning() {
  jest.spyOn(logger, "warn").mockImplementationOnce(() => undefined);
}
