import type { ComponentProps, ReactNode } from 'react';
import { Controller, type FieldPathByValue, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

/** A `TextField` that is bound to a field of a form, and that takes the focus when its validation fails. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          {...textFieldProps}
        />
      )}
    />
  );
}
