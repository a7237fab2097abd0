import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/state/Notice';
import { getTextRules } from '../../data/api/fieldRules';
import { useCommentDraft, useFeedActions } from '../../data/hooks/feed';
import { radii, spacing } from '../../theme/metrics';

/** `onSend` fires just before the comment joins the list. Unsent text is kept for the next visit. */
export function CommentComposer({ postId, onSend }) {
  const { t } = useTranslation();
  const { addComment } = useFeedActions();
  const { readDraft, saveDraft } = useCommentDraft(postId);
  const form = useForm({ defaultValues: { text: readDraft() } });
  const draft = useWatch({ control: form.control, name: 'text' }).trim();
  const { submit, error } = useSubmit(form, async ({ text }) => {
    onSend();
    await addComment(postId, text.trim());
    form.reset({ text: '' });
  });

  const keepDraft = useEffectEvent(() => saveDraft(draft));
  useEffect(() => () => keepDraft(), []);

  return (
    <View style={styles.composer}>
      <ErrorNotice error={error} />
      <FormField
        control={form.control}
        name="text"
        rules={{
          validate: (text) => !text.trim() || getTextRules('CommentInput', 'text').validate(text),
        }}
        label={t('feed.comments.placeholder')}
        isLabelHidden
        multiline
        scrollEnabled
        boxStyle={styles.box}
        inputStyle={styles.input}
        trailing={
          <IconButton
            icon={ArrowUp}
            label={t('feed.comments.send')}
            variant="primary"
            isDisabled={!draft}
            onPress={submit}
            style={styles.sendButton}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm },
  box: { paddingRight: spacing.xs, borderRadius: radii.sheet },
  input: { alignSelf: 'center', minHeight: 0, maxHeight: 124 },
  sendButton: { alignSelf: 'flex-end', marginVertical: spacing.xs },
});
