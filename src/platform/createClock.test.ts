import { createClock } from "./createClock";

describe("createClock", () => {
  it("subtracts the delivery delay when it converts a touch timestamp", () => {
    const performanceNow = jest.spyOn(performance, "now").mockReturnValue(5_300);

    const touchMs = createClock(() => 90_000).convertTouchTimestamp(5_000);

    performanceNow.mockRestore();
    expect(touchMs).toBe(89_700);
  });
});
