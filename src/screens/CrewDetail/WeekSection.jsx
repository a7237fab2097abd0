import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/SectionHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { QueryView } from '../../components/state/QueryView';
import { Text } from '../../components/Text';
import { useAccount } from '../../data/accountContext';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { ComparisonRow } from '../CrewComparison/ComparisonRow';

const TOP_ROW_COUNT = 5;

/** The top of this week's comparison, and the user's own row wherever it ranks. */
export function WeekSection({ crewId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { distanceUnit } = useUnitFormat();
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('crews.comparison.thisWeek')}
        note={t('crews.comparison.paceColumns', { unit: distanceUnit })}
      />
      <QueryView query={query} skeleton={<RowSkeleton count={TOP_ROW_COUNT} />}>
        {({ items }) => (
          <View>
            {items
              .filter((row, index) => index < TOP_ROW_COUNT || row.user.id === userId)
              .map((row) => (
                <ComparisonRow key={row.user.id} row={row} topRow={items[0]} />
              ))}
          </View>
        )}
      </QueryView>
      <Text variant="caption" color="muted">
        {t('crews.comparison.note')}
      </Text>
      <Button
        size="small"
        variant="secondary"
        title={t('crews.comparison.open')}
        onPress={() => navigation.navigate('CrewComparison', { crewId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
