import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { AthleteHeading } from '../../components/athlete/AthleteHeading';
import { IconButton } from '../../components/IconButton';
import { useMe } from '../../data/hooks/profile';

export function ProfileHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  return (
    <AthleteHeading user={me} createdAt={me.createdAt}>
      <IconButton
        icon={Pencil}
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </AthleteHeading>
  );
}
