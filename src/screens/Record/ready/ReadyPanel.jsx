import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FooterNote } from '../../../components/FooterNote';
import { SportPicker } from '../../../components/SportPicker';
import { useIsOnline } from '../../../components/state/useIsOnline';
import { ToggleRow } from '../../../components/ToggleRow';
import { useSetting } from '../../../data/hooks/settings';
import { LiveSharingNote } from '../active/LiveSharingNote';
import { BackgroundLocationNotice } from '../location/BackgroundLocationNotice';
import { RecordPanel } from '../RecordPanel';
import { PlanRow } from './PlanRow';
import { RouteChoiceRow } from './RouteChoiceRow';
import { StartButton } from './StartButton';

export function ReadyPanel({ mode, details, permission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isAutoPauseEnabled, setIsAutoPauseEnabled] = useSetting('isAutoPauseEnabled');

  return (
    <RecordPanel
      footer={
        <>
          <StartButton mode={mode} details={details} permission={permission} />
          {isOnline && !permission.isMissing && <LiveSharingNote />}
          {!isOnline && <FooterNote icon={CloudOff} message={t('record.offlineNote')} />}
        </>
      }
    >
      <SportPicker value={mode} onChange={(nextMode) => navigation.setParams({ mode: nextMode })} />
      <BackgroundLocationNotice permission={permission} />
      {!permission.isMissing && (
        <View>
          <PlanRow planId={details.plannedRunId} />
          <RouteChoiceRow routeId={details.routeId} />
          <ToggleRow
            icon={CirclePause}
            title={t('record.autoPause')}
            subtitle={t('record.autoPauseHint')}
            value={isAutoPauseEnabled}
            onChange={setIsAutoPauseEnabled}
          />
        </View>
      )}
    </RecordPanel>
  );
}
