import { act, fireEvent, screen } from "@testing-library/react-native";

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
