import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { useBestEfforts } from '../../data/hooks/sessions';
import { formatDuration } from '../../format/numbers';
import { ProfileTile } from './ProfileTile';

export function BestsTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useBestEfforts();
  const best5k = data?.items.find((best) => best.sport === 'run' && best.distanceKey === '5k');
  return (
    <ProfileTile
      artwork={<IconTile icon={Timer} />}
      title={t('profile.bests.title')}
      subtitle={
        best5k
          ? t('profile.bests.best5k', { time: formatDuration(best5k.timeS) })
          : t('profile.bests.range')
      }
      onPress={() => navigation.navigate('PersonalBests')}
    />
  );
}
