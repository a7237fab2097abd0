import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/state/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { useCrewActions } from '../../data/hooks/crews';
import { LiveSharingToggle } from '../Crews/LiveSharingToggle';

export function SharingSection({ crew }) {
  const { t } = useTranslation();
  const change = useMutation({
    mutationFn: useCrewActions(crew.id).setPositionSharing,
    onError: showErrorToast,
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: `position-sharing-${crew.id}` },
  });
  return (
    <View>
      <SectionHeader title={t('crews.sharing.title')} />
      <LiveSharingToggle subtitle={t('crews.sharing.activeHint')} />
      <ToggleRow
        icon={MapPin}
        title={t('crews.sharing.position')}
        subtitle={t(`crews.sharing.${crew.isPublic ? 'public' : 'private'}PositionHint`)}
        value={change.isPending ? change.variables : crew.sharesPosition}
        onChange={change.mutate}
      />
    </View>
  );
}
