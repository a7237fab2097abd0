import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SportPicker } from '../../components/SportPicker';
import { ToggleRow } from '../../components/ToggleRow';
import { useIsOnline } from '../../components/useIsOnline';
import { useSetting } from '../../data/hooks/settings';
import { LiveSharingNote } from '../Crews/LiveSharingNote';
import { BackgroundLocationNotice } from './BackgroundLocationNotice';
import { FooterNote } from './FooterNote';
import { PlanRow } from './PlanRow';
import { RecordPanel } from './RecordPanel';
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
          {isOnline ? (
            <LiveSharingNote />
          ) : (
            <FooterNote icon={CloudOff} message={t('record.offlineNote')} />
          )}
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
