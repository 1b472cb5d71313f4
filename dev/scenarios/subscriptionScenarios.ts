import { DAY_MS } from "../../src/domain/entitlement/createTrialEntitlement";
import type { Entitlement } from "../../src/domain/entitlement/entitlementSchema";
import { buildEntitlement } from "../buildEntitlement";
import { FakeBilling } from "../FakeBilling";
import type { Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

const SLOW_RESPONSE_MS = 20_000;

interface SubscriptionScenarioOptions {
  elapsedDayCount?: number;
  cachedPlan?: Entitlement["activePlan"];
  billing?: Partial<FakeBilling>;
}

function createScenario({
  elapsedDayCount = 61,
  cachedPlan = "none",
  billing,
}: SubscriptionScenarioOptions): Scenario {
  return () => ({
    studyTrees: SAMPLE_STUDIES,
    entitlement: { ...buildEntitlement(elapsedDayCount, Date.now()), activePlan: cachedPlan },
    services: { billing: Object.assign(new FakeBilling(), billing) },
  });
}

function buildAnnualStatus(remainingDayCount: number): FakeBilling["status"] {
  return {
    plan: "annual",
    expiresAt: new Date(Date.now() + remainingDayCount * DAY_MS).toISOString(),
  };
}

export const subscriptionScenarios: Record<string, Scenario> = {
  trialRunning: createScenario({ elapsedDayCount: 18 }),
  trialEnded: createScenario({}),
  subscribed: createScenario({ cachedPlan: "annual", billing: { status: buildAnnualStatus(300) } }),
  subscriptionExpired: createScenario({
    cachedPlan: "annual",
    billing: { status: buildAnnualStatus(-1) },
  }),
  subscriptionUnverified: createScenario({
    cachedPlan: "monthly",
    billing: { behavior: "unreachable" },
  }),
  billingUnreachable: createScenario({ billing: { behavior: "unreachable" } }),
  billingRefused: createScenario({ billing: { behavior: "refused" } }),
  billingPending: createScenario({ billing: { behavior: "pending" } }),
  billingSlow: createScenario({ billing: { delayMs: SLOW_RESPONSE_MS } }),
};
