import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { useIsOnline } from '../../components/state/useIsOnline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveCrewmates, usePresenceQuery } from '../../data/hooks/presence';
import { formatPresence } from '../../format/crews';
import { getFirstName } from '../../format/text';
import { spacing } from '../../theme/metrics';

function NobodyActive() {
  const { t } = useTranslation();
  const query = usePresenceQuery();
  const isKnown = useIsOnline() && !query.isError;
  if (query.isLoading) return <RowSkeleton />;
  return (
    <ListRow
      icon={Radio}
      title={t(isKnown ? 'crews.presence.nobody' : 'crews.presence.unknown')}
      subtitle={t('crews.presence.nobodyMessage')}
    />
  );
}

export function ActiveNowSection({ crewId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crewmates = useActiveCrewmates(crewId);
  const isAnyoneActive = crewmates.length > 0;

  function openMap(userId) {
    navigation.navigate('CrewMap', { crewId, userId });
  }

  return (
    <View>
      <SectionHeader
        title={t('crews.presence.title')}
        action={isAnyoneActive && { title: t('crews.presence.map'), onPress: () => openMap() }}
      />
      {isAnyoneActive ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.crewmates}
        >
          {crewmates.map((presence) => (
            <Touchable
              key={presence.userId}
              onPress={() => openMap(presence.userId)}
              style={styles.crewmate}
            >
              <Avatar user={presence.user} size={42} isActive />
              <View>
                <Text variant="row">{getFirstName(presence.user.displayName)}</Text>
                <Text variant="captionStrong" color="success">
                  {formatPresence(presence)}
                </Text>
              </View>
            </Touchable>
          ))}
        </ScrollView>
      ) : (
        <NobodyActive />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.page },
  crewmates: { gap: spacing.xl, paddingHorizontal: spacing.page },
  crewmate: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
