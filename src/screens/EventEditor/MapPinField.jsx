import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/state/Notice';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useCurrentLocation } from '../../data/hooks/location';
import { useMe } from '../../data/hooks/profile';
import { usePlatform } from '../../platformContext';
import { radii, spacing } from '../../theme/metrics';
import { getDistanceM } from '../../track/geometry';
import { MeetingPointMap } from '../Events/MeetingPointMap';
import { MeetingPointSheet } from '../Events/MeetingPointSheet';

/** A coordinate chosen on a map. It starts empty, because the user's position is often their home. */
export function MapPinField({ value, onChange, error }) {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { privacyZone } = useMe();
  const { position, searchCenter, requestAccess } = useCurrentLocation();
  // While the sheet is open: the unconfirmed pin, and the center that the camera was last sent to.
  const [draft, setDraft] = useState(null);
  const isInZone = value && privacyZone && getDistanceM(value, privacyZone) <= privacyZone.radiusM;
  const actionTitle = t(`events.editor.${value ? 'movePoint' : 'choosePoint'}`);

  function openSheet() {
    Keyboard.dismiss();
    setDraft({ point: value, center: value });
  }

  async function movePinToPosition() {
    if (!position) return requestAccess();
    // `position` is rounded, which is too coarse for a pin unless the signal is lost.
    const { lat, lng } = await location.getCurrentFix().catch(() => position);
    setDraft((openDraft) => openDraft && { point: { lat, lng }, center: { lat, lng } });
  }

  function confirmDraft() {
    onChange(draft.point);
    setDraft(null);
  }

  return (
    <Field error={error}>
      <Touchable label={actionTitle} onPress={openSheet} style={styles.preview}>
        <MeetingPointMap
          point={value}
          center={value ?? searchCenter}
          radiusM={250}
          style={styles.map}
        />
        <Tag color="overlay" icon={MapPin} title={actionTitle} style={styles.corner} />
      </Touchable>
      {isInZone && <Notice icon={ShieldAlert} message={t('events.editor.pointInZone')} />}
      <MeetingPointSheet
        isOpen={draft !== null}
        onClose={() => setDraft(null)}
        title={t('events.detail.meetingPoint')}
        message={t('events.editor.pointInstruction')}
        mapProps={{
          point: draft?.point,
          center: draft?.center ?? searchCenter,
          radiusM: 900,
          onPress: (point) => setDraft({ ...draft, point }),
        }}
        footer={
          <Button
            title={t('events.editor.pointConfirm')}
            isDisabled={!draft?.point}
            onPress={confirmDraft}
          />
        }
      >
        <IconButton
          icon={LocateFixed}
          label={t('events.editor.pointAtPosition')}
          variant="overlay"
          onPress={movePinToPosition}
          style={styles.corner}
        />
      </MeetingPointSheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card, overflow: 'hidden' },
  map: { height: 156, pointerEvents: 'none' },
  corner: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
