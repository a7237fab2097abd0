import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useSubmit } from '../../components/form/useSubmit';
import { Screen } from '../../components/page/Screen';
import { ErrorNotice } from '../../components/state/Notice';
import { showToast } from '../../components/state/toast';
import { usePrivacyActions } from '../../data/hooks/privacy';
import { useMe } from '../../data/hooks/profile';
import { usePlatform } from '../../platformContext';
import { LocateNotice } from './LocateNotice';
import { useLocateAction } from './useLocateAction';
import { ZoneMap } from './ZoneMap';
import { ZoneMapControls } from './ZoneMapControls';
import { ZonePanel } from './ZonePanel';

const UNPLACED_ZONE = { lat: null, lng: null, radiusM: 400 };

export function PrivacyZoneScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const { privacyZone } = useMe();
  const { saveZone } = usePrivacyActions();
  const form = useForm({ defaultValues: privacyZone ?? UNPLACED_ZONE });
  const { lat, lng, radiusM } = useWatch({ control: form.control });
  const center = lat === null ? null : { lat, lng };
  const locateAction = useLocateAction(moveCenter);
  const { submit, error, isSubmitting } = useSubmit(form, async (zone) => {
    await saveZone(zone);
    showToast(t('privacy.zone.saved'));
    navigation.goBack();
  });

  function moveCenter(coordinate) {
    haptics.trigger('selection');
    form.setValue('lng', coordinate.lng, { shouldDirty: true });
    form.setValue('lat', coordinate.lat, { shouldDirty: true });
  }

  function handleMapPress(coordinate) {
    locateAction.resetStatus();
    moveCenter(coordinate);
  }

  return (
    <Screen tone="dark" isFullBleed>
      <View style={styles.map}>
        <ZoneMap center={center} radiusM={radiusM} onPress={handleMapPress} />
        <ZoneMapControls
          hasCenter={Boolean(center)}
          locateAction={locateAction}
          onRemoved={() => form.reset(UNPLACED_ZONE)}
        />
      </View>
      <ZonePanel
        hasCenter={Boolean(center)}
        radiusM={radiusM}
        onRadiusChange={(value) => form.setValue('radiusM', value, { shouldDirty: true })}
      >
        <LocateNotice locateAction={locateAction} />
        <ErrorNotice error={error} />
        {center ? (
          <Button title={t('privacy.zone.save')} isLoading={isSubmitting} onPress={submit} />
        ) : (
          <Button
            icon={LocateFixed}
            title={t('privacy.zone.locate')}
            isLoading={locateAction.isLocating}
            onPress={locateAction.locateUser}
          />
        )}
      </ZonePanel>
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
