/** The 0.975 quantile of Student's t distribution for 1 to 30 degrees of freedom. */
const CRITICAL_T_TABLE = [
  12.706204736, 4.30265273, 3.182446305, 2.776445105, 2.570581836, 2.446911851, 2.364624252,
  2.306004135, 2.262157163, 2.228138852, 2.20098516, 2.17881283, 2.160368656, 2.144786688,
  2.131449546, 2.119905299, 2.109815578, 2.10092204, 2.093024054, 2.085963447, 2.079613845,
  2.073873068, 2.06865761, 2.063898562, 2.059538553, 2.055529439, 2.051830516, 2.048407142,
  2.045229642, 2.042272456,
];

/** The 0.975 quantile of the normal distribution. */
const Z = 1.959963984540054;

/** Coefficients of the quantile's expansion in powers of 1 / degrees of freedom. */
const EXPANSION_COEFFICIENTS = [
  Z,
  (Z ** 3 + Z) / 4,
  (5 * Z ** 5 + 16 * Z ** 3 + 3 * Z) / 96,
  (3 * Z ** 7 + 19 * Z ** 5 + 17 * Z ** 3 - 15 * Z) / 384,
  (79 * Z ** 9 + 776 * Z ** 7 + 1482 * Z ** 5 - 1920 * Z ** 3 - 945 * Z) / 92_160,
];

/** Returns Student's t for two-sided 95 % confidence, to within 1e-7. */
export function getCriticalT(degreesOfFreedom: number): number {
  return (
    CRITICAL_T_TABLE[degreesOfFreedom - 1] ??
    EXPANSION_COEFFICIENTS.reduceRight((sum, coefficient) => sum / degreesOfFreedom + coefficient)
  );
}
