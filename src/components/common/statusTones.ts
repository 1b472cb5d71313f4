import type { TextTone } from "./AppText";

export const STATUS_TONES = {
  neutral: { surfaceClass: "bg-inset", textTone: "muted" },
  warning: { surfaceClass: "bg-warningSurface", textTone: "warning" },
  danger: { surfaceClass: "bg-dangerSurface", textTone: "danger" },
  success: { surfaceClass: "bg-successSurface", textTone: "success" },
} satisfies Record<string, { surfaceClass: string; textTone: TextTone }>;

export type StatusTone = keyof typeof STATUS_TONES;
