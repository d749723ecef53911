/** The kit's fields, bound to react-hook-form. */
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { Field } from './Field';
import { ChipGroup } from './FilterChips';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

type OptionsProps = Pick<SelectFieldProps<string>, 'label' | 'hint' | 'options'>;

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** For a long list of options, which opens in a sheet. */
export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Input, Output> & OptionsProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** For a few options, all visible at once. */
export function FormChipsField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Binding<Input, Output> & OptionsProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <ChipGroup
        label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
