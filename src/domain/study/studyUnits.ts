export const PRESET_UNITS = ["pairs", "parts", "garments", "pieces", "kg", "m"] as const;

export type PresetUnit = (typeof PRESET_UNITS)[number];

export function isPresetUnit(unit: string): unit is PresetUnit {
  return PRESET_UNITS.some((presetUnit) => presetUnit === unit);
}
