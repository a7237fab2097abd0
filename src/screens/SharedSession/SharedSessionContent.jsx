import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { BestTag } from '../../components/session/BestTag';
import { SegmentsBar } from '../../components/session/SegmentsBar';
import { SessionElevation } from '../../components/session/SessionElevation';
import { SessionHero } from '../../components/session/SessionHero';
import { SessionOverview } from '../../components/session/SessionOverview';
import { SplitsCard } from '../../components/session/SplitsCard';
import { Notice } from '../../components/state/Notice';
import { useAccount } from '../../data/accountContext';
import { getSessionTitle } from '../../format/sessions';
import { spacing } from '../../theme/metrics';
import { HiddenMapHero } from './HiddenMapHero';

export function SharedSessionContent({ session, owner, track, actions, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnSession = owner.id === useAccount().userId;
  const isFullyClipped = session.isClipped && session.polylines.length === 0;
  const ownViewKey = session.visibility === 'private' ? 'ownPrivateView' : 'ownView';
  const clippedKey = isFullyClipped ? 'fullyClipped' : 'clipped';

  return (
    <HeroScrollContent
      hero={isFullyClipped ? <HiddenMapHero /> : <SessionHero session={session} track={track} />}
      title={getSessionTitle(session)}
      actions={actions}
      gap={spacing.md}
      onRefresh={onRefresh}
    >
      <ListRow
        leading={<Avatar user={owner} size={44} />}
        title={owner.displayName}
        subtitle={t('privacy.session.openProfile')}
        trailing={<BestTag efforts={session.bestEfforts} />}
        hasChevron
        hasDivider
        onPress={() => navigation.navigate('Athlete', { userId: owner.id })}
        style={styles.owner}
      />
      <SessionOverview session={session} />
      {isOwnSession && (
        <Notice icon={Eye} color="success" message={t(`privacy.session.${ownViewKey}`)} />
      )}
      {session.isClipped && (
        <Notice icon={Shield} color="accent" message={t(`privacy.session.${clippedKey}`)} />
      )}
      <SegmentsBar segments={session.segments} />
      {track.points.length > 1 && (
        <>
          <SplitsCard points={track.points} sport={session.sport} />
          <SessionElevation session={session} track={track} />
        </>
      )}
    </HeroScrollContent>
  );
}

const styles = StyleSheet.create({ owner: { paddingTop: 0, paddingBottom: spacing.lg } });
