import { StyleSheet } from 'react-native';
import { Screen } from '../../components/page/Screen';
import { ScrollContent } from '../../components/page/ScrollContent';
import { Row } from '../../components/Row';
import { useAccount } from '../../data/accountContext';
import { spacing } from '../../theme/metrics';
import { AboutLinks } from './AboutLinks';
import { AccountSettings } from './AccountSettings';
import { AchievementsTile } from './AchievementsTile';
import { BestsTile } from './BestsTile';
import { PremiumSettings } from './PremiumSettings';
import { PrivacySettings } from './PrivacySettings';
import { ProfileHeader } from './ProfileHeader';
import { RecordingSettings } from './RecordingSettings';
import { TotalsCard } from './TotalsCard';
import { UnsentNotice } from './UnsentNotice';

export function ProfileScreen() {
  const { queryClient } = useAccount();
  return (
    <Screen>
      <ScrollContent gap={spacing.md} onRefresh={() => queryClient.invalidateQueries()}>
        <ProfileHeader />
        <UnsentNotice />
        <TotalsCard />
        <Row style={styles.tiles}>
          <BestsTile />
          <AchievementsTile />
        </Row>
        <PremiumSettings />
        <RecordingSettings />
        <PrivacySettings />
        <AccountSettings />
        <AboutLinks />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
