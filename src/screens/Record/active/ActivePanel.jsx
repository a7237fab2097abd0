import { useTranslation } from 'react-i18next';
import { SportPicker } from '../../../components/SportPicker';
import { Notice } from '../../../components/state/Notice';
import { StatRow } from '../../../components/StatRow';
import { useAccount } from '../../../data/accountContext';
import { usePlan } from '../../../data/hooks/plans';
import { useMovingTimeS, useRecorderState } from '../../../data/hooks/recorder';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { getCurrentPaceSPerKm, getDisplayStatus } from '../../../recording/recorderState';
import { RecordPanel } from '../RecordPanel';
import { AveragePace } from './AveragePace';
import { LiveDistance } from './LiveDistance';
import { LiveDistanceTargets, LivePaceGap } from './LiveTargets';
import { SessionControls } from './SessionControls';
import { SplitProgress } from './SplitProgress';

export function ActivePanel({ permission }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const { getTimeStat, getPaceStat, getElevationStat } = useUnitFormat();
  const state = useRecorderState();
  const movingTimeS = useMovingTimeS();
  const plan = usePlan(state.details.plannedRunId).data;

  return (
    <RecordPanel footer={<SessionControls canResume={permission.isGranted} />}>
      {state.hasWriteError && <Notice color="danger" message={t('record.writeError')} />}
      <LiveDistance distanceM={state.distanceM} isDimmed={getDisplayStatus(state) !== 'recording'}>
        {plan?.targetPaceSPerKm ? <LivePaceGap plan={plan} /> : <AveragePace />}
      </LiveDistance>
      <StatRow
        stats={[
          getTimeStat(movingTimeS),
          getPaceStat(getCurrentPaceSPerKm(state), state.mode),
          getElevationStat(state.elevGainM),
        ]}
      />
      <SplitProgress movingTimeS={movingTimeS} />
      <LiveDistanceTargets plan={plan} />
      <SportPicker value={state.mode} onChange={recorder.setMode} />
    </RecordPanel>
  );
}
