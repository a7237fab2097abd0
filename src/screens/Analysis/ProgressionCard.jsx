import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatDay } from '../../format/dates';
import { formatDuration } from '../../format/numbers';
import { formatImprovement } from '../../format/sessions';
import { joinDetails } from '../../format/text';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';
import { TrendChart } from './TrendChart';

/** Each personal best in turn, for one standard distance at a time. */
export function ProgressionCard({ progression }) {
  const { t } = useTranslation();
  const [distanceKey, setDistanceKey] = useState('5k');
  const efforts = progression.filter((effort) => effort.distanceKey === distanceKey);
  const samples = efforts.map(({ timeS, localDate }, index) => ({
    date: localDate,
    value: timeS,
    valueText: formatDuration(timeS),
    caption: joinDetails(
      formatDay(localDate),
      index > 0
        ? formatImprovement({ timeS, previousTimeS: efforts[index - 1].timeS })
        : t('analysis.progression.first'),
    ),
  }));
  const options = Object.keys(STANDARD_DISTANCES_M).map((value) => ({
    value,
    title: t(`sessions.shortDistances.${value}`),
  }));

  return (
    <Card>
      <SectionHeader
        title={t('analysis.progression.title')}
        note={efforts.length > 0 && t('analysis.progression.count', { count: efforts.length })}
      />
      <SegmentedControl
        label={t('analysis.progression.distance')}
        options={options}
        value={distanceKey}
        onChange={setDistanceKey}
      />
      {samples.length > 0 ? (
        <TrendChart
          key={distanceKey}
          kind="line"
          label={t('analysis.progression.title')}
          samples={samples}
          singleSampleMessage={t('analysis.progression.single')}
        />
      ) : (
        <Text color="muted">{t('analysis.progression.empty')}</Text>
      )}
    </Card>
  );
}
