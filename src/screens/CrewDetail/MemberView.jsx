import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { Screen } from '../../components/page/Screen';
import { Text } from '../../components/Text';
import { useCrewActions, useCrewComparison } from '../../data/hooks/crews';
import { getWeekStart } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { getWeekStats } from '../CrewComparison/weekStats';
import { CrewHero } from '../Crews/CrewHero';
import { GroupRuns } from '../Events/GroupRuns';
import { CrewRoutes } from '../Routes/CrewRoutes';
import { AboutSection } from './AboutSection';
import { ActiveNowSection } from './ActiveNowSection';
import { CrewMenu } from './CrewMenu';
import { InviteSheet } from './InviteSheet';
import { SharingSection } from './SharingSection';
import { WeekSection } from './WeekSection';

export function MemberView({ crew }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const { refreshCrews } = useCrewActions(crew.id);
  const comparison = useCrewComparison(crew.id, { weekStart: getWeekStart(new Date()) });
  const stats = getWeekStats(comparison.data?.totals, {
    unitFormat,
    labelKeys: { distance: 'crews.detail.weekDistance', best: 'crews.detail.bestPace' },
  });
  const inviteAction = { icon: UserPlus, onPress: () => setOpenSheet('invite') };

  return (
    <Screen isFullBleed>
      <HeroScrollContent
        title={crew.name}
        hero={<CrewHero crew={crew} stats={stats} />}
        onRefresh={refreshCrews}
        actions={
          <>
            <Button size="small" title={t('crews.invite.action')} {...inviteAction} />
            <IconButton
              icon={Ellipsis}
              variant="overlay"
              label={t('common.more')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      >
        {crew.memberCount > 1 ? (
          <ActiveNowSection crewId={crew.id} />
        ) : (
          <Card>
            <Text role="heading" variant="section">
              {t('crews.detail.aloneTitle')}
            </Text>
            <Text color="muted">{t('crews.detail.aloneMessage')}</Text>
            <Button variant="contrast" title={t('crews.invite.people')} {...inviteAction} />
          </Card>
        )}
        <GroupRuns crewId={crew.id} canSchedule />
        <WeekSection crewId={crew.id} query={comparison} />
        <CrewRoutes crewId={crew.id} />
        <AboutSection crew={crew} />
        <SharingSection crew={crew} />
      </HeroScrollContent>
      <InviteSheet crew={crew} isOpen={openSheet === 'invite'} onClose={() => setOpenSheet(null)} />
      <CrewMenu crew={crew} isOpen={openSheet === 'menu'} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}
