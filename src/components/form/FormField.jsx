import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a control (`as`) that takes `value`, `onChange` and `error` to a react-hook-form field. */
export function FormField({ as: Control = TextField, control, name, rules, ...controlProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <Control
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...controlProps}
    />
  );
}
