import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { AppTextInput, type AppTextInputProps } from "./AppTextInput";
import { FieldError } from "./FieldError";

interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View className={clsx("gap-1.5", className)}>
      <AppText aria-hidden variant="secondary" weight="medium">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx(
          "rounded-input border bg-surface px-3.5 py-3",
          inputProps.multiline ? "max-h-40 min-h-24" : "min-h-12",
          error ? "border-danger focus:border-danger" : "border-border focus:border-text",
        )}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
