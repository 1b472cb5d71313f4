import { z } from "zod";

export const LANGUAGES = ["en", "es", "pt", "fr", "it"] as const;

export const preferencesSchema = z.object({
  language: z.enum(["system", ...LANGUAGES]),
  timeDisplay: z.enum(["s", "min", "cmin"]),
  decimalSeparator: z.enum(["system", ".", ","]),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Language = (typeof LANGUAGES)[number];
export type TimeDisplay = Preferences["timeDisplay"];
export type DecimalSeparator = "." | ",";

export const DEFAULT_PREFERENCES: Preferences = {
  language: "system",
  timeDisplay: "s",
  decimalSeparator: "system",
};
