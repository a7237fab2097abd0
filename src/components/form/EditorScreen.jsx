import { Button } from '../Button';
import { Screen } from '../page/Screen';
import { ScreenHeader } from '../page/ScreenHeader';
import { ScrollContent } from '../page/ScrollContent';
import { ErrorNotice } from '../state/Notice';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/**
 * A modal screen around the fields of one form, which asks before it discards changes.
 * `submission` is the result of `useSubmit`, and `notice` is drawn above the submit button.
 */
export function EditorScreen({ title, submitTitle, control, submission, notice, gap, children }) {
  const { submit, error, isSubmitting } = submission;
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          {notice}
          <Button title={submitTitle} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScreenHeader isModal title={title} />
      <ScrollContent gap={gap}>{children}</ScrollContent>
      <UnsavedChangesGuard control={control} />
    </Screen>
  );
}
