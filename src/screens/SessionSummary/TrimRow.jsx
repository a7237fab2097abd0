import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueSlider } from '../../components/form/ValueSlider';
import { ListRow } from '../../components/ListRow';
import { SessionMapInset } from '../../components/session/SessionMapInset';
import { SessionStats } from '../../components/session/SessionStats';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useSessionActions } from '../../data/hooks/sessions';
import { formatDuration } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { mapColors } from '../../theme/colors';
import { findDriveStartIndex } from '../../track/findDriveStartIndex';
import { getAveragePaceSPerKm } from '../../track/pace';
import { decodePolyline } from '../../track/polyline';
import { trimTrack } from '../../track/trim';

function TrimPreview({ session, trimmedTrack }) {
  const untrimmedLines = useMemo(
    () =>
      session.polylines.map((polyline, index) => ({
        id: `untrimmed-${index}`,
        coordinates: decodePolyline(polyline),
        color: mapColors.route,
        isDotted: true,
      })),
    [session.polylines],
  );
  return (
    <>
      <SessionStats
        session={{ ...trimmedTrack, avgPaceSPerKm: getAveragePaceSPerKm(trimmedTrack) }}
        fontSize={24}
      />
      <SessionMapInset
        session={session}
        track={trimmedTrack}
        backgroundLines={untrimmedLines}
        position={trimmedTrack.points.at(-1)}
      />
    </>
  );
}

export function TrimRow({ session, track, isOpen, onOpenChange }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { trimSession } = useSessionActions();
  const [chosenIndex, setChosenIndex] = useState(null);
  const lastIndex = track.points.length - 1;
  const driveStartIndex = useMemo(() => findDriveStartIndex(track), [track]);
  // The end is always one of the points, so the preview shows the totals that the server will store.
  const endIndex = Math.min(
    chosenIndex ?? (driveStartIndex > 0 ? driveStartIndex : lastIndex),
    lastIndex,
  );
  const endMs = track.points[endIndex].t;
  const trimmedTrack = useMemo(() => trimTrack(track, Math.ceil(endMs / 1000)), [track, endMs]);
  const removedDistance = unitFormat.formatDistanceWithUnit(
    track.distanceM - trimmedTrack.distanceM,
  );

  function closeSheet() {
    onOpenChange(false);
    setChosenIndex(null);
  }

  return (
    <>
      <ListRow
        icon={Scissors}
        title={t('summary.trim.title')}
        subtitle={t('summary.trim.hint')}
        hasDivider
        onPress={() => onOpenChange(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('summary.trim.title')}
        message={t('summary.trim.message')}
        confirmTitle={t('summary.trim.confirm', { distance: removedDistance })}
        isConfirmDisabled={endIndex === lastIndex}
        onConfirm={() => trimSession(session, trimmedTrack)}
        onClose={closeSheet}
      >
        <ValueSlider
          label={t('summary.trim.slider')}
          value={endIndex}
          valueText={formatDuration(endMs / 1000)}
          minimum={1}
          maximum={lastIndex}
          step={1}
          onChange={setChosenIndex}
        />
        <TrimPreview session={session} trimmedTrack={trimmedTrack} />
      </ConfirmSheet>
    </>
  );
}
