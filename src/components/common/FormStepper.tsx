import type { ComponentProps, ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FormFieldProps } from "./FormTextField";
import { Stepper } from "./Stepper";

/** A `Stepper` bound to a react-hook-form field. */
export function FormStepper<Input extends FieldValues, Output>({
  control,
  name,
  ...stepperProps
}: FormFieldProps<Input, Output> &
  Omit<ComponentProps<typeof Stepper>, "value" | "onChangeText">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stepper
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...stepperProps}
    />
  );
}
