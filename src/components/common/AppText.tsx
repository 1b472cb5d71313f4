import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

export const MAX_FONT_SCALE = 1.6;
export const TABULAR_STYLE: TextStyle = { fontVariant: ["tabular-nums"] };

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

type TextWeight = keyof typeof WEIGHT_CLASSES;

const VARIANTS = {
  display: { sizeClass: "text-display tracking-[-1px]", weight: "bold" },
  title: { sizeClass: "text-title tracking-[-0.6px]", weight: "bold" },
  figure: { sizeClass: "text-figure tracking-[-0.4px]", weight: "bold" },
  subtitle: { sizeClass: "text-subtitle tracking-[-0.2px]", weight: "semibold" },
  heading: { sizeClass: "text-heading", weight: "semibold" },
  body: { sizeClass: "text-body", weight: "regular" },
  secondary: { sizeClass: "text-secondary", weight: "regular" },
  caption: { sizeClass: "text-caption", weight: "regular" },
} satisfies Record<string, { sizeClass: string; weight: TextWeight }>;

const TONE_CLASSES = {
  text: "text-text",
  muted: "text-muted",
  inverse: "text-inverse",
  accent: "text-accent",
  onAccent: "text-onAccent",
  warning: "text-warning",
  danger: "text-danger",
  success: "text-success",
};

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: TextWeight;
  /** Gives digits equal widths, so that columns align and a running clock does not jitter. */
  isTabular?: boolean;
}

/** Size, color and weight come from the props. `className` is for layout. */
export function AppText({
  variant = "body",
  tone = "text",
  weight = VARIANTS[variant].weight,
  isTabular,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].sizeClass,
        WEIGHT_CLASSES[weight],
        TONE_CLASSES[tone],
        className,
      )}
      style={[isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
