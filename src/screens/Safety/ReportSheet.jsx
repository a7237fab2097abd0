import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { ErrorNotice } from '../../components/state/Notice';
import { showToast } from '../../components/state/toast';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { TextButton } from '../../components/TextButton';
import { getTextRules } from '../../data/api/fieldRules';
import { usePrivacyActions } from '../../data/hooks/privacy';

const REASON_ICONS = {
  spam: Megaphone,
  harassment: MessageCircleWarning,
  inappropriate: EyeOff,
  dangerous: TriangleAlert,
  privacy: LockOpen,
  other: Ellipsis,
};

function ReasonRow({ reason, ...rowProps }) {
  const { t } = useTranslation();
  const title = t(`safety.report.reasons.${reason}`);
  return <ListRow icon={REASON_ICONS[reason]} title={title} {...rowProps} />;
}

function ReportForm({ isOpen, subject, onClose }) {
  const { t } = useTranslation();
  const { sendReport } = usePrivacyActions();
  const form = useForm({ defaultValues: { reason: null, details: '' } });
  const chosenReason = useWatch({ control: form.control, name: 'reason' });
  const chooseReason = (reason) => form.setValue('reason', reason);
  const { submit, error, isSubmitting } = useSubmit(form, async ({ reason, details }) => {
    const { type: subjectType, id: subjectId } = subject;
    await sendReport({ subjectType, subjectId, reason, details: details.trim() });
    onClose();
    form.reset();
    showToast(t('safety.report.done'));
  });
  const sheetProps = { isOpen, onClose, title: t(`safety.report.titles.${subject.type}`) };

  if (!chosenReason) {
    return (
      <Sheet {...sheetProps} message={t('safety.report.question')}>
        <View>
          {Object.keys(REASON_ICONS).map((reason) => (
            <ReasonRow key={reason} reason={reason} onPress={() => chooseReason(reason)} />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button title={t('safety.report.send')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ReasonRow
        reason={chosenReason}
        trailing={
          <TextButton title={t('safety.report.changeReason')} onPress={() => chooseReason(null)} />
        }
      />
      <FormField
        control={form.control}
        name="details"
        rules={getTextRules('ReportInput', 'details')}
        label={t('safety.report.details')}
        hint={t('safety.report.emergency')}
        multiline
      />
    </Sheet>
  );
}

/**
 * Reports `subject`, and is closed while that is null. A draft is kept until it is sent or another
 * subject is reported.
 *
 * @param {{ subject: { type: 'post' | 'comment' | 'event' | 'user', id: string } | null }} props
 */
export function ReportSheet({ subject, onClose }) {
  const lastSubject = useRetainedValue(subject, !subject);
  if (!lastSubject) return null;
  return (
    <ReportForm
      key={lastSubject.id}
      isOpen={Boolean(subject)}
      subject={lastSubject}
      onClose={onClose}
    />
  );
}
