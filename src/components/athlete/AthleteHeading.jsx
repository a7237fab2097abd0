import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../format/dates';
import { spacing } from '../../theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Row';
import { Text } from '../Text';

const MAX_LARGE_NAME_LENGTH = 24;

/** The photo, name and join date at the top of a profile, with `children` as trailing actions. */
export function AthleteHeading({ user, createdAt, children }) {
  const { t } = useTranslation();
  const nameVariant = user.displayName.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'title';
  return (
    <Row gap={spacing.md}>
      <Avatar user={user} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant={nameVariant} isDense numberOfLines={3}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {t('profile.since', { month: formatDate(createdAt, 'MMMM yyyy') })}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
