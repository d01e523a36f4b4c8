import { act, screen, type userEvent } from "@testing-library/react-native";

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
