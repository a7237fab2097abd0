import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNow } from '../../data/hooks/clock';
import { getReminderTime } from '../../data/plans/planReminders';
import { getRecordParams } from '../../data/plans/planView';
import { formatDay, formatTime } from '../../format/dates';
import { getPlanTitle } from '../../format/plans';
import { joinDetails } from '../../format/text';
import { spacing } from '../../theme/metrics';
import { PlanStatusTag } from '../Planner/AgendaEntry';
import { PlanLoader } from '../Planner/PlanLoader';
import { PlanActions } from './PlanActions';
import { ResultCard, TargetCard } from './PlanCards';
import { PlanRouteCard } from './PlanRouteCard';

function MainButton({ plan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (plan.status === 'done') {
    return (
      <Button
        title={t('plans.detail.viewSession')}
        onPress={() => navigation.navigate('SessionSummary', { sessionId: plan.sessionId })}
      />
    );
  }
  return (
    <Button
      title={t('plans.detail.start')}
      icon={Play}
      isIconFilled
      onPress={() => navigation.navigate('Record', getRecordParams(plan))}
    />
  );
}

function PlanDetail({ plan, onDeleteStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const reminderTime = getReminderTime(plan.startAt);

  return (
    <Screen footer={<MainButton plan={plan} />}>
      <ScreenHeader>
        <IconButton
          icon={Pencil}
          label={t('plans.editor.editTitle')}
          onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
        />
      </ScreenHeader>
      <ScrollContent gap={spacing.md}>
        <View>
          <Row isSpread style={styles.heading}>
            <Text variant="overline" color="accent">
              {joinDetails(formatDay(plan.startAt, now), formatTime(plan.startAt))}
            </Text>
            <PlanStatusTag status={plan.status} />
          </Row>
          <Text role="heading" variant="headline">
            {getPlanTitle(plan)}
          </Text>
        </View>
        <TargetCard plan={plan} />
        {plan.status === 'done' && <ResultCard plan={plan} />}
        <PlanRouteCard routeId={plan.routeId} />
        <View>
          {plan.status === 'upcoming' && reminderTime > now && (
            <ListRow
              hasDivider
              icon={Bell}
              title={t('plans.reminder.row')}
              value={formatTime(reminderTime)}
            />
          )}
          <PlanActions plan={plan} onDeleteStart={onDeleteStart} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

export function PlanDetailScreen({ route }) {
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <PlanLoader planId={route.params.planId} isRetained={isDeleting}>
      {(plan) => <PlanDetail plan={plan} onDeleteStart={() => setIsDeleting(true)} />}
    </PlanLoader>
  );
}

const styles = StyleSheet.create({ heading: { flexWrap: 'wrap' } });
