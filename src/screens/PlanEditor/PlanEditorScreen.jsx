import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { SectionHeader } from '../../components/SectionHeader';
import { Notice } from '../../components/state/Notice';
import { showToast } from '../../components/state/toast';
import { getTextRules } from '../../data/api/fieldRules';
import { useNow } from '../../data/hooks/clock';
import { usePlanActions } from '../../data/hooks/plans';
import { getReminderTime } from '../../data/plans/planReminders';
import { formatTime } from '../../format/dates';
import { usePlatform } from '../../platformContext';
import { applyRouteEffort, EffortFields } from '../EventEditor/EffortFields';
import { PlanLoader } from '../Planner/PlanLoader';
import { RouteField } from '../Routes/RouteField';
import {
  getCopiedPlanValues,
  getNewPlanValues,
  getStoredPlanValues,
  toPlanFields,
  validateStart,
} from './planForm';

function ReminderNotice({ startAt, now }) {
  const { t } = useTranslation();
  const reminderTime = getReminderTime(startAt);
  if (startAt <= now) return null;
  if (reminderTime <= now) return <Notice icon={BellOff} message={t('plans.reminder.tooSoon')} />;
  return (
    <Notice
      icon={Bell}
      color="accent"
      message={t('plans.reminder.scheduled', { time: formatTime(reminderTime) })}
    />
  );
}

/** Edits `plan`, or creates one when that is undefined. */
function PlanForm({ plan, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = usePlatform();
  const { savePlan } = usePlanActions();
  const now = useNow();
  const form = useForm({ defaultValues });
  const [sport, startAt] = form.watch(['sport', 'startAt']);

  const submission = useSubmit(form, async (values) => {
    // iOS drops a notification that is scheduled before the user has allowed them.
    const isReminderBlocked =
      getReminderTime(values.startAt) > now &&
      !(await notifications.requestPermission().catch(console.warn));
    await savePlan(toPlanFields(values), plan?.id);
    navigation.goBack();
    showToast(t(isReminderBlocked ? 'plans.reminder.denied' : 'plans.editor.saved'));
  });

  return (
    <EditorScreen
      title={t(plan ? 'plans.editor.editTitle' : `plans.editor.createTitles.${sport}`)}
      submitTitle={t('plans.editor.save')}
      control={form.control}
      submission={submission}
    >
      <EffortFields form={form} schemaName="PlannedRunInput" />
      <FormField
        as={RouteField}
        control={form.control}
        name="routeId"
        onSelect={(route) => applyRouteEffort(form, route)}
      />
      <FormField
        control={form.control}
        name="title"
        rules={getTextRules('PlannedRunInput', 'title')}
        label={t('plans.editor.title')}
        placeholder={t('plans.editor.titlePlaceholder')}
        returnKeyType="done"
      />
      <SectionHeader title={t('plans.editor.when')} />
      <FormField
        as={DateTimeField}
        control={form.control}
        name="startAt"
        rules={{
          validate: (value) => validateStart(value, { now, storedStartAt: plan?.startAt }),
        }}
        minimumDate={now}
      />
      <ReminderNotice startAt={startAt} now={now} />
    </EditorScreen>
  );
}

/** Takes `{ date }` for a new plan, `{ planId }` to edit one, or `{ planId, isCopy }` to repeat it. */
export function PlanEditorScreen({ route }) {
  const { date, planId, isCopy } = route.params;
  const now = useNow();
  if (!planId) return <PlanForm defaultValues={getNewPlanValues(date, now)} />;
  return (
    // What the user typed is kept if another device deletes the plan meanwhile.
    <PlanLoader planId={planId} isRetained>
      {(plan) =>
        isCopy ? (
          <PlanForm defaultValues={getCopiedPlanValues(plan, now)} />
        ) : (
          <PlanForm plan={plan} defaultValues={getStoredPlanValues(plan)} />
        )
      }
    </PlanLoader>
  );
}
