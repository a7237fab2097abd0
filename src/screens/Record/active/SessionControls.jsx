import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useSheetAction } from '../../../components/sheet/useSheetAction';
import { useAccount } from '../../../data/accountContext';
import { useRecorderState } from '../../../data/hooks/recorder';
import { FinishSheet } from './FinishSheet';

export function SessionControls({ canResume }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const status = useRecorderState((state) => state.status);
  const { sheetProps, openSheet, closeSheet } = useSheetAction();
  const wasRecordingRef = useRef(false);
  const isRecording = status === 'recording';

  // The time stops at the tap on Finish, not at its confirmation.
  function requestFinish() {
    wasRecordingRef.current = isRecording;
    recorder.pause();
    openSheet();
  }

  function cancelFinish() {
    if (wasRecordingRef.current) recorder.resume();
    closeSheet();
  }

  // The panel shows a failure through the recorder's `hasWriteError`.
  function endSession(action) {
    closeSheet(() => action().catch(console.warn));
  }

  return (
    <Row>
      <Button
        title={t(isRecording ? 'record.pause' : 'record.resume')}
        icon={isRecording ? Pause : Play}
        isIconFilled
        variant={isRecording ? 'contrast' : 'primary'}
        size="large"
        isDisabled={status === 'saving' || (!isRecording && !canResume)}
        onPress={isRecording ? recorder.pause : recorder.resume}
        style={styles.toggle}
      />
      <Button
        title={t('record.finish')}
        icon={Flag}
        variant="secondary"
        size="large"
        isLoading={status === 'saving'}
        onPress={requestFinish}
        style={styles.finish}
      />
      <FinishSheet
        {...sheetProps}
        onSave={() => endSession(recorder.finish)}
        onDiscard={() => endSession(recorder.discard)}
        onClose={cancelFinish}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1 },
  finish: { minWidth: '39%' },
});
