import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "../dev/testing/renderApp";

describe("App", () => {
  it("starts on the Studies tab", async () => {
    await renderApp();

    expect(screen.getByRole("tab", { name: "Studies" })).toBeSelected();
  });

  it("opens the Settings tab", async () => {
    await renderApp();

    await fireEventAsync.press(screen.getByRole("tab", { name: "Settings" }));

    expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
  });
});
