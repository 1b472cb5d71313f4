import { requireNativeModule } from "expo";

import type { BillingService } from "../BillingService";
import { createStoreBilling } from "./createStoreBilling";
import type { StoreBillingModule } from "./StoreBillingModule";

export function createNativeBilling(): BillingService {
  return createStoreBilling(requireNativeModule<StoreBillingModule>("StoreBilling"), Date.now);
}
