import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getTimeZone } from 'react-native-localize';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/state/Notice';
import { showToast } from '../../components/state/toast';
import { useAccount } from '../../data/accountContext';
import { getTextRules } from '../../data/api/fieldRules';
import { useEventActions } from '../../data/hooks/events';
import { useRoute } from '../../data/hooks/routes';
import { EventLoader } from '../Events/EventLoader';
import { useZonePrompt } from '../PrivacyZone/useZonePrompt';
import { AudienceFields } from './AudienceFields';
import { EffortFields } from './EffortFields';
import {
  getChangedFields,
  getNewEventValues,
  getStoredEventValues,
  toEventFields,
} from './eventForm';
import { EventRouteField } from './EventRouteField';
import { MeetingPointFields } from './MeetingPointFields';
import { ScheduleFields } from './ScheduleFields';

/** `event` is the stored event that is edited, or undefined for a new one. */
function EventForm({ title, submitTitle, event, defaultValues, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { control, formState } = form;
  const submission = useSubmit(form, (values) => onSubmit(values, formState.defaultValues));
  const { userId } = useAccount();
  const zonePrompt = useZonePrompt();
  const route = useRoute(useWatch({ control, name: 'routeId' })).data;
  const revealsRoute = route?.ownerId === userId && !route.isPublic;
  const submit = revealsRoute
    ? () => zonePrompt.confirmShare(submission.submit)
    : submission.submit;
  // The form is long, so a field with an error may be out of view.
  const errorCount = Object.keys(formState.errors).length;

  return (
    <EditorScreen
      title={title}
      submitTitle={submitTitle}
      control={control}
      submission={{ ...submission, submit }}
      notice={
        errorCount > 0 && <Notice message={t('events.editor.errorCount', { count: errorCount })} />
      }
    >
      <FormField
        control={control}
        name="title"
        rules={getTextRules('EventCreate', 'title')}
        label={t('events.editor.title')}
        placeholder={t('events.editor.titlePlaceholder')}
        returnKeyType="done"
      />
      <EffortFields form={form} schemaName="EventCreate" />
      <EventRouteField form={form} />
      <ScheduleFields control={control} event={event} />
      <MeetingPointFields control={control} />
      <AudienceFields control={control} event={event} />
      <FormField
        control={control}
        name="description"
        rules={getTextRules('EventCreate', 'description')}
        label={t('events.editor.description')}
        placeholder={t('events.editor.descriptionPlaceholder')}
        multiline
      />
      {zonePrompt.sheet}
    </EditorScreen>
  );
}

export function EventEditorScreen({ route }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createEvent, updateEvent } = useEventActions();
  const { eventId, crewId } = route.params ?? {};

  async function saveNewEvent(values) {
    const event = await createEvent({ ...toEventFields(values), timeZone: getTimeZone() });
    navigation.replace('EventDetail', { eventId: event.id });
  }

  async function saveChanges(values, initialValues) {
    const { includesLaterWeeks } = values;
    await updateEvent(eventId, getChangedFields(initialValues, values), { includesLaterWeeks });
    showToast(t('events.editor.saved'));
    navigation.goBack();
  }

  if (!eventId) {
    return (
      <EventForm
        title={t(crewId ? 'events.editor.groupRunTitle' : 'events.hostEvent')}
        submitTitle={t('events.editor.create')}
        defaultValues={getNewEventValues(crewId)}
        onSubmit={saveNewEvent}
      />
    );
  }
  return (
    <EventLoader eventId={eventId}>
      {(event) => (
        <EventForm
          title={t('events.editor.editTitle')}
          submitTitle={t('events.editor.save')}
          event={event}
          defaultValues={getStoredEventValues(event)}
          onSubmit={saveChanges}
        />
      )}
    </EventLoader>
  );
}
