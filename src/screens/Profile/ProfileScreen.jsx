import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useServices } from '../../data/accountContext';
import { useMe } from '../../data/hooks/profile';
import { spacing } from '../../theme/metrics';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const me = useMe();
  return (
    <Screen>
      <ScrollContent>
        <Row gap={spacing.md}>
          <Avatar user={me} size={64} />
          <Text role="heading" variant="title">
            {me.displayName}
          </Text>
        </Row>
        <ListRow icon={LogOut} title={t('profile.signOut')} onPress={auth.signOut} />
      </ScrollContent>
    </Screen>
  );
}
