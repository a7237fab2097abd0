import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DistanceField } from '../../components/form/DistanceField';
import { FormField } from '../../components/form/FormField';
import { PaceField } from '../../components/form/PaceField';
import { Row } from '../../components/Row';
import { SportPicker } from '../../components/SportPicker';
import { getDistanceRules } from '../../data/api/fieldRules';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';

const TARGET_STEP_M = 100;

/** Sets the sport and the target distance of `EffortFields` to those of a route. */
export function applyRouteEffort({ getValues, setValue }, { sport, distanceM }) {
  if (sport !== getValues('sport')) setValue('targetPaceSPerKm', null);
  setValue('sport', sport);
  setValue('targetDistanceM', Math.round(distanceM / TARGET_STEP_M) * TARGET_STEP_M, {
    shouldValidate: true,
  });
}

/** The sport, target distance and target pace, with the limits of the OpenAPI `schemaName`. */
export function EffortFields({ form: { control, setValue }, schemaName }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const sport = useWatch({ control, name: 'sport' });
  return (
    <>
      <FormField
        as={SportPicker}
        control={control}
        name="sport"
        // A running pace is no target for a ride.
        rules={{ onChange: () => setValue('targetPaceSPerKm', null) }}
      />
      <Row style={styles.targets}>
        <FormField
          as={DistanceField}
          control={control}
          name="targetDistanceM"
          rules={getDistanceRules(schemaName, 'targetDistanceM', { unitFormat })}
          label={t('events.editor.distance')}
          style={styles.distance}
        />
        <FormField
          as={PaceField}
          control={control}
          name="targetPaceSPerKm"
          sport={sport}
          label={t(`events.editor.${sport === 'ride' ? 'speed' : 'pace'}`)}
          placeholder={t('events.detail.anyPace')}
          style={styles.pace}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  targets: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: spacing.lg },
  distance: { flexGrow: 1, flexBasis: 145 },
  pace: { flexGrow: 1, flexBasis: 180 },
});
