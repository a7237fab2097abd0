import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { useSheetAction } from '../../components/sheet/useSheetAction';
import { Notice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAccount } from '../../data/accountContext';
import { useRecorderState } from '../../data/hooks/recorder';
import { formatDay, formatTime } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { isSessionEmpty } from '../../recording/recorderState';
import { ToneContext } from '../../theme/tone';
import { RecordedTotals } from './RecordedTotals';

function RecoverySheets({ state }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder, platform } = useAccount();
  const { formatDistanceWithUnit } = useUnitFormat();
  const { sheetProps, openSheet, closeSheet } = useSheetAction({ isInitiallyOpen: true });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const mode = t(`record.modes.${state.mode}`);

  function openRecord() {
    navigation.navigate('Record');
  }

  // Revoking the permission is one way to kill the app; Record then explains what to do.
  async function resumeSession() {
    closeSheet(openRecord);
    const { foreground } = await platform.location.getPermission();
    if (foreground === 'granted') recorder.resume();
  }

  function openSummary(sessionId) {
    // Record is open when a link launched the app, and then leads to the summary by itself.
    const isRecordOpen = navigation.getCurrentRoute().name === 'Record';
    if (sessionId && !isRecordOpen) navigation.navigate('SessionSummary', { sessionId });
  }

  // After a failure the sheet opens again, now with the write error.
  function finishSession() {
    recorder.finish().then(openSummary, openSheet);
  }

  return (
    <ToneContext value="dark">
      <Sheet
        {...sheetProps}
        title={t('record.recovery.title', { mode })}
        message={t('record.recovery.message')}
        onClose={() => closeSheet()}
        footer={
          <>
            <Button title={t('record.resume')} onPress={resumeSession} />
            {!isSessionEmpty(state) && (
              <Button
                title={t('record.finishSheet.confirm')}
                variant="secondary"
                onPress={() => closeSheet(finishSession)}
              />
            )}
            <TextButton
              title={t('record.discard.action')}
              color="danger"
              onPress={() => closeSheet(() => setIsConfirmingDiscard(true))}
            />
          </>
        }
      >
        {state.hasWriteError && <Notice color="danger" message={t('record.writeError')} />}
        <Text variant="overline" color="accent">
          {t('record.recovery.startedAt', {
            day: formatDay(state.startedAt),
            time: formatTime(state.startedAt),
          })}
        </Text>
        <RecordedTotals state={state} />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('record.discard.title', { mode })}
        message={t('record.discard.message', { distance: formatDistanceWithUnit(state.distanceM) })}
        confirmTitle={t('record.discard.confirm', { mode })}
        onConfirm={recorder.discard}
        onClose={() => setIsConfirmingDiscard(false)}
        onClosed={() => recorder.store.getState().status === 'interrupted' && openSheet()}
      />
    </ToneContext>
  );
}

/** Offers to resume or finish the session that a killed process left. */
export function RecoveryPrompt() {
  const interruptedState = useRecorderState((state) =>
    state.status === 'interrupted' ? state : null,
  );
  // The sheets outlive the interruption, so that they can slide out.
  const [shownState, setShownState] = useState(null);
  if (interruptedState && interruptedState !== shownState) setShownState(interruptedState);
  return shownState && <RecoverySheets state={shownState} />;
}
