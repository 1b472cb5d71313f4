import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColorTokens, useScopedColorScheme } from "../../theme/ThemeScope";
import { MAX_FONT_SCALE } from "./AppText";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  weight?: "regular" | "semibold";
}

/** A borderless input in the theme's font and colors. */
export function AppTextInput({
  weight = "regular",
  className,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColorTokens();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.text}
      keyboardAppearance={useScopedColorScheme()}
      className={clsx(
        "min-w-0 text-input text-text web:outline-none",
        weight === "regular" ? "font-regular" : "font-semibold",
        className,
      )}
      {...inputProps}
    />
  );
}
