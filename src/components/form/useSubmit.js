import { useRef, useState } from 'react';

/**
 * Validates `form` and calls `onValid` with its values, once at a time. The server's field
 * errors appear beside their fields; any other failure is returned as `error`.
 */
export function useSubmit(form, onValid) {
  const [error, setError] = useState(null);
  // `isSubmitting` changes only at the next render, which a double tap can precede.
  const isInFlightRef = useRef(false);

  function showError(submitError) {
    const fieldErrors = Object.entries(submitError.fields ?? {}).filter(
      ([name]) => name in form.getValues(),
    );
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
