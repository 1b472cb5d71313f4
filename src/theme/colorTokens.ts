export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#f5f5f4",
  surface: "#ffffff",
  inset: "#f0efed",
  /** The selected segment of a control whose track is `inset`. */
  raised: "#ffffff",
  border: "#e7e5e4",
  /** Non-text marks: bars, inactive switch tracks, radio outlines. */
  outline: "#a8a29e",
  text: "#1c1917",
  /** Text on a `text` fill, as in the primary button. */
  inverse: "#fafaf9",
  muted: "#6b645f",
  accent: "#fbbf24",
  /** Text on the accent color or on an element color. */
  onAccent: "#1c1917",
  warning: "#92400e",
  warningSurface: "#fef3c7",
  danger: "#b91c1c",
  dangerSurface: "#fee2e2",
  success: "#047857",
  successSurface: "#d1fae5",
  chartPoint: "#7c3aed",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorTokens = Record<ColorToken, string>;

const DARK_COLORS: ColorTokens = {
  background: "#0c0a09",
  surface: "#1c1917",
  inset: "#292524",
  raised: "#57534e",
  border: "#35302d",
  outline: "#6b645f",
  text: "#fafaf9",
  inverse: "#1c1917",
  muted: "#a8a29e",
  accent: "#fbbf24",
  onAccent: "#1c1917",
  warning: "#fcd34d",
  warningSurface: "#3a2a0b",
  danger: "#f87171",
  dangerSurface: "#3f1515",
  success: "#34d399",
  successSurface: "#0b3326",
  chartPoint: "#c4b5fd",
};

export const COLOR_TOKENS: Record<ColorScheme, ColorTokens> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

const ELEMENT_COLORS = [
  "#7dd3fc",
  "#c4b5fd",
  "#6ee7b7",
  "#f9a8d4",
  "#fdba74",
  "#bef264",
  "#a5b4fc",
  "#5eead4",
] as const;

export function getElementColor(elementIndex: number): string {
  return ELEMENT_COLORS[elementIndex % ELEMENT_COLORS.length] ?? ELEMENT_COLORS[0];
}
