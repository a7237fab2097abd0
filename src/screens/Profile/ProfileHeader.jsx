import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useMe } from '../../data/hooks/profile';
import { formatDate } from '../../format/dates';
import { spacing } from '../../theme/metrics';

export function ProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Row gap={spacing.md}>
      <Avatar user={me} size={64} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text variant="caption" color="muted">
          {t('profile.since', { month: formatDate(me.createdAt, 'MMMM yyyy') })}
        </Text>
      </View>
      <IconButton
        icon={Pencil}
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
