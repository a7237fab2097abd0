import InfinityIcon from 'lucide-react-native/icons/infinity';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';

const BENEFIT_ICONS = { routes: InfinityIcon, trends: TrendingUp, predictions: Timer };

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <View>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`premium.benefits.${name}.title`)}
          subtitle={t(`premium.benefits.${name}.subtitle`)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 50, paddingVertical: 6 } });
