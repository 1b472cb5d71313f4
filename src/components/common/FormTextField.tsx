import type { ComponentProps, ReactElement } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField } from "./TextField";

export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output> & ComponentProps<typeof TextField>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
