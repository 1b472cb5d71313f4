import { applySubscriptionStatus } from "./applySubscriptionStatus";

const currentDate = new Date("2027-06-01T00:00:00.000Z");
const trialDates = {
  firstLaunchAt: "2027-01-01T00:00:00.000Z",
  trialEndsAt: "2027-03-02T00:00:00.000Z",
};
const cachedEntitlement = {
  ...trialDates,
  activePlan: "monthly",
  expiresAt: "2027-06-15T00:00:00.000Z",
  lastVerifiedAt: "2027-05-15T00:00:00.000Z",
};

it("stores an active plan with the time of the check, and keeps the trial dates", () => {
  const status = { plan: "annual", expiresAt: "2028-06-01T00:00:00.000Z" };

  expect(applySubscriptionStatus(cachedEntitlement, status, currentDate)).toEqual({
    ...trialDates,
    activePlan: "annual",
    expiresAt: "2028-06-01T00:00:00.000Z",
    lastVerifiedAt: "2027-06-01T00:00:00.000Z",
  });
});

it("drops the cached expiry date when the store gives none", () => {
  expect(applySubscriptionStatus(cachedEntitlement, { plan: "monthly" }, currentDate)).toEqual({
    ...trialDates,
    activePlan: "monthly",
    lastVerifiedAt: "2027-06-01T00:00:00.000Z",
  });
});

it.each([
  ["an expired plan", { plan: "monthly", expiresAt: "2027-06-01T00:00:00.000Z" }],
  ["no plan", { plan: "none" }],
])('stores "none" for %s', (_description, status) => {
  expect(applySubscriptionStatus(cachedEntitlement, status, currentDate)).toEqual({
    ...trialDates,
    activePlan: "none",
    lastVerifiedAt: "2027-06-01T00:00:00.000Z",
  });
});
