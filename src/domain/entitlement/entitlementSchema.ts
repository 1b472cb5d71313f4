import { z } from "zod";

export const entitlementSchema = z.object({
  firstLaunchAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
  activePlan: z.enum(["none", "monthly", "annual"]),
  expiresAt: z.iso.datetime().optional(),
  lastVerifiedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
