import { createTrialEntitlement } from "./createTrialEntitlement";
import { getTimingAccess } from "./getTimingAccess";

const trialEntitlement = createTrialEntitlement(new Date("2027-01-01T12:00:00.000Z"));

function getAccessAt(timestamp, entitlementFields = {}) {
  return getTimingAccess({ ...trialEntitlement, ...entitlementFields }, new Date(timestamp));
}

describe("the trial", () => {
  it.each([
    ["at the first launch", "2027-01-01T12:00:00.000Z", 60],
    ["1 ms before the first day ends", "2027-01-02T11:59:59.999Z", 60],
    ["after one day", "2027-01-02T12:00:00.000Z", 59],
    ["1 ms before 60 days", "2027-03-02T11:59:59.999Z", 1],
    ["when the device date is before the first launch", "2020-01-01T00:00:00.000Z", 60],
  ])("counts the remaining days %s", (_description, timestamp, remainingDayCount) => {
    expect(getAccessAt(timestamp)).toEqual({ kind: "trial", isLocked: false, remainingDayCount });
  });

  it("locks timing at exactly 60 days", () => {
    expect(getAccessAt("2027-03-02T12:00:00.000Z")).toEqual({ kind: "trialEnded", isLocked: true });
  });
});

describe("a cached plan", () => {
  const monthlyPlan = { activePlan: "monthly", lastVerifiedAt: "2027-06-01T00:00:00.000Z" };

  it("takes precedence over the trial", () => {
    expect(getAccessAt("2027-01-02T00:00:00.000Z", { activePlan: "annual" }).kind).toBe(
      "subscribed",
    );
  });

  it("stays active until it expires, however old its verification is", () => {
    const annualPlan = {
      ...monthlyPlan,
      activePlan: "annual",
      expiresAt: "2028-06-01T00:00:00.000Z",
    };

    expect(getAccessAt("2028-05-31T23:59:59.999Z", annualPlan)).toEqual({
      kind: "subscribed",
      isLocked: false,
      plan: "annual",
      paidUntil: "2028-06-01T00:00:00.000Z",
    });
    expect(getAccessAt("2028-06-01T00:00:00.000Z", annualPlan).isLocked).toBe(true);
  });

  describe.each([
    ["that has expired", { ...monthlyPlan, expiresAt: "2027-06-10T00:00:00.000Z" }],
    ["without an expiry date", monthlyPlan],
  ])("%s", (_description, entitlementFields) => {
    it("is active at exactly 30 days from its verification", () => {
      expect(getAccessAt("2027-07-01T00:00:00.000Z", entitlementFields)).toEqual({
        kind: "subscribed",
        isLocked: false,
        plan: "monthly",
      });
    });

    it("is inactive 1 ms later", () => {
      expect(getAccessAt("2027-07-01T00:00:00.001Z", entitlementFields)).toEqual({
        kind: "unverified",
        isLocked: true,
      });
    });
  });

  it("falls back to the remaining trial when it becomes inactive", () => {
    expect(getAccessAt("2027-02-10T12:00:00.000Z", { activePlan: "monthly" })).toEqual({
      kind: "trial",
      isLocked: false,
      remainingDayCount: 20,
    });
  });
});
