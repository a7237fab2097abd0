import { useRef, useState } from 'react';
import { getErrorMessage } from '../../i18n/getErrorMessage';

/**
 * Validates `form` and calls `onValid` with its values, once at a time. The server's field
 * errors, and errors whose code is in `fieldsByErrorCode`, appear beside their fields; any other
 * failure is returned as `error`.
 */
export function useSubmit(form, onValid, { fieldsByErrorCode = {} } = {}) {
  const [error, setError] = useState(null);
  // `isSubmitting` changes only at the next render, which a double tap can precede.
  const isInFlightRef = useRef(false);

  function showError(submitError) {
    const fieldName = fieldsByErrorCode[submitError.code];
    const messages = fieldName ? { [fieldName]: getErrorMessage(submitError) } : submitError.fields;
    const fieldErrors = Object.entries(messages ?? {}).filter(([name]) => name in form.getValues());
    fieldErrors.forEach(([name, message]) => form.setError(name, { message }));
    if (fieldErrors.length === 0) setError(submitError);
  }

  async function submit() {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setError(null);
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (submitError) {
      showError(submitError);
    } finally {
      isInFlightRef.current = false;
    }
  }

  return { submit, error, isSubmitting: form.formState.isSubmitting };
}
