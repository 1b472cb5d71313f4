import type { SubscriptionProduct } from "./subscription";

const MONTHS_PER_YEAR = 12;

/**
 * Returns the saving of the annual plan over twelve monthly payments, or null when it is under 1 %.
 * Rounds down, so that the Paywall never overstates it.
 */
export function calculateAnnualSavingPercent(
  products: readonly SubscriptionProduct[],
): number | null {
  const annualProduct = products.find(({ plan }) => plan === "annual");
  const monthlyProduct = products.find(({ plan }) => plan === "monthly");
  if (!annualProduct || !monthlyProduct) return null;

  const twelveMonthsMicros = monthlyProduct.priceMicros * MONTHS_PER_YEAR;
  const savingMicros = twelveMonthsMicros - annualProduct.priceMicros;
  const savingPercent = Math.floor((savingMicros * 100) / twelveMonthsMicros);
  return savingPercent >= 1 ? savingPercent : null;
}
