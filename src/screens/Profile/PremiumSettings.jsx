import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { usePremiumState } from '../../data/hooks/subscription';
import { colors } from '../../theme/colors';
import { useRestore } from '../Paywall/billingActions';
import { SettingsGroup } from './SettingsGroup';

export function PremiumSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = usePremiumState();
  const restore = useRestore();
  return (
    <SettingsGroup title={t('premium.settings.title')}>
      <ListRow
        icon={TrendingUp}
        title={t('premium.settings.analysis')}
        subtitle={t('premium.settings.analysisSubtitle')}
        hasDivider
        onPress={() => navigation.navigate('Analysis')}
      />
      <ListRow
        icon={Sparkles}
        title={t('premium.settings.subscription')}
        value={t(`premium.settings.states.${state}`)}
        hasDivider
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={RotateCcw}
        title={t('premium.settings.restore')}
        trailing={restore.isPending && <ActivityIndicator color={colors.cobalt} />}
        hasChevron={false}
        isDisabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </SettingsGroup>
  );
}
