import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { getFieldErrorMessage } from '@/lib/errorMessages';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  'value' | 'isInvalid' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
  /** A localized refusal from the server, shown like a validation error. */
  serverError?: string;
  /** Applies once the field has text, so that the placeholder keeps the ordinary style. */
  filledStyle?: TextBoxProps['style'];
  /** Rewrites each edit before it is stored. */
  formatText?: (text: string) => string;
}

/** A text input bound to react-hook-form, which focuses the first invalid field and so scrolls it into view. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  serverError,
  filledStyle,
  formatText,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error ? getFieldErrorMessage(fieldState.error.message ?? '') : serverError;

  function handleChange(text: string): void {
    onChange(formatText?.(text) ?? text);
    onChangeText?.(text);
  }

  return (
    <Field label={props.label} error={error} hint={hint}>
      <TextBox
        ref={ref}
        value={value}
        style={value ? filledStyle : undefined}
        isInvalid={error !== undefined}
        onChangeText={handleChange}
        {...props}
      />
    </Field>
  );
}
