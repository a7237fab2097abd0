import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DistanceField } from '../../components/form/DistanceField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FormField } from '../../components/form/FormField';
import { PaceField } from '../../components/form/PaceField';
import { useSubmit } from '../../components/form/useSubmit';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { CardSkeleton } from '../../components/state/contentSkeletons';
import { QueryView } from '../../components/state/QueryView';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { getDistanceRules } from '../../data/api/fieldRules';
import { useGoal, useGoalActions } from '../../data/hooks/goals';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { getRecentAverageM, listDistanceSuggestionsM } from './distanceSuggestions';

const NO_TARGETS = { distanceTargetM: null, paceTargetSPerKm: null };

function DistanceTargetCard({ form, previousWeeks }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const averageM = getRecentAverageM(previousWeeks);
  const distanceTargetM = form.watch('distanceTargetM');
  const averageText =
    averageM > 0 &&
    t('goals.editor.average', { distance: unitFormat.formatShortDistance(averageM) });

  return (
    <Card>
      <FormField
        as={DistanceField}
        control={form.control}
        name="distanceTargetM"
        rules={getDistanceRules('GoalTargets', 'distanceTargetM', {
          unitFormat,
          isRequired: false,
        })}
        label={t('goals.distance.title')}
        placeholder={t('goals.editor.noTarget')}
        hint={[t('goals.editor.distanceHint'), averageText].filter(Boolean).join(' ')}
      />
      <ChipRow>
        {listDistanceSuggestionsM(averageM, unitFormat.unitLengthM).map((distanceM) => (
          <Chip
            key={distanceM}
            title={unitFormat.formatShortDistance(distanceM)}
            isSelected={distanceM === distanceTargetM}
            onPress={() =>
              form.setValue('distanceTargetM', distanceM, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </Card>
  );
}

function ClearTargetsButton({ onConfirmed }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextButton
        title={t('goals.editor.clear')}
        icon={Trash}
        color="danger"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('goals.editor.clearTitle')}
        message={t('goals.editor.clearMessage')}
        confirmTitle={t('common.clear')}
        onClose={() => setIsOpen(false)}
        onConfirmed={onConfirmed}
      />
    </>
  );
}

function GoalForm({ goal: { weekStart, distanceTargetM, paceTargetSPerKm, previousWeeks } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setTargets } = useGoalActions();
  const form = useForm({ defaultValues: { distanceTargetM, paceTargetSPerKm } });
  const submission = useSubmit(form, async (targets) => {
    await setTargets(weekStart, targets);
    navigation.goBack();
  });

  function clearTargets() {
    form.reset(NO_TARGETS);
    submission.submit();
  }

  return (
    <EditorScreen
      title={t('goals.editor.title')}
      submitTitle={t('goals.editor.save')}
      control={form.control}
      submission={submission}
      gap={spacing.md}
    >
      <Headline i18nKey="goals.editor.headline" />
      <Text color="muted">{t('goals.editor.message')}</Text>
      <DistanceTargetCard form={form} previousWeeks={previousWeeks} />
      <Card>
        <FormField
          as={PaceField}
          control={form.control}
          name="paceTargetSPerKm"
          sport="run"
          label={t('goals.pace.title')}
          placeholder={t('goals.editor.noTarget')}
          hint={t('goals.editor.paceHint')}
        />
      </Card>
      {Boolean(distanceTargetM || paceTargetSPerKm) && (
        <ClearTargetsButton onConfirmed={clearTargets} />
      )}
    </EditorScreen>
  );
}

export function GoalEditorScreen() {
  const query = useGoal();
  if (query.data) return <GoalForm goal={query.data} />;
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScrollContent>
        <QueryView query={query} skeleton={<CardSkeleton height={140} count={2} />} />
      </ScrollContent>
    </Screen>
  );
}
