import Repeat from 'lucide-react-native/icons/repeat';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormField } from '../../components/form/FormField';
import { SectionHeader } from '../../components/SectionHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { formatDate, formatTime } from '../../format/dates';
import { validateStart } from './eventForm';

/** The start, and whether a new event repeats or a change to a weekly `event` carries on. */
export function ScheduleFields({ control, event }) {
  const { t } = useTranslation();
  const startAt = useWatch({ control, name: 'startAt' });
  return (
    <>
      <SectionHeader title={t('events.editor.when')} />
      <FormField
        as={DateTimeField}
        control={control}
        name="startAt"
        rules={{ validate: validateStart }}
        minimumDate={new Date()}
      />
      {!event && (
        <FormField
          as={ToggleRow}
          control={control}
          name="repeatsWeekly"
          icon={Repeat}
          title={t('events.editor.repeatsWeekly')}
          subtitle={t('events.editor.repeatsHint', {
            weekday: formatDate(startAt, 'EEEE'),
            time: formatTime(startAt),
          })}
        />
      )}
      {event?.repeatsWeekly && (
        <FormField
          as={ToggleRow}
          control={control}
          name="includesLaterWeeks"
          icon={Repeat}
          title={t('events.editor.laterWeeks')}
          subtitle={t('events.editor.laterWeeksHint', {
            day: formatDate(event.startAt, 'EEE d MMM'),
          })}
        />
      )}
    </>
  );
}
