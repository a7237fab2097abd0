import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useContentInsets } from '../../components/page/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { formatPresence } from '../../format/crews';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/tone';

function FollowStatus({ hasPosition, isSelected }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!hasPosition) return <Tag title={t('crews.presence.noPosition')} />;
  if (isSelected) return <Tag color="accent" title={t('crews.presence.following')} />;
  return <LocateFixed size={20} color={palette.muted} />;
}

export function CrewmatePanel({ crewmates, selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useContentInsets();
  return (
    <View style={styles.panel}>
      <SectionHeader title={t('crews.presence.outNow', { count: crewmates.length })} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + spacing.sm }}>
        {crewmates.map((presence) => {
          const { user, position } = presence;
          return (
            <ListRow
              key={user.id}
              leading={<Avatar user={user} isActive />}
              title={user.displayName}
              subtitle={formatPresence(presence)}
              trailing={
                <FollowStatus hasPosition={Boolean(position)} isSelected={user.id === selectedId} />
              }
              onPress={position && (() => onSelect(user.id))}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    gap: spacing.xs,
    maxHeight: '42%',
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
}));
