import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useSheetAction } from '../../../components/sheet/useSheetAction';
import { useAccount } from '../../../data/accountContext';
import { useRecorderState } from '../../../data/hooks/recorder';
import { BackgroundLocationSheet } from '../location/BackgroundLocationSheet';
import { COUNTDOWN_S } from './Countdown';

export function StartButton({ mode, details, permission }) {
  const { t } = useTranslation();
  const { recorder, settings } = useAccount();
  const isLoading = useRecorderState((state) => state.status === 'loading');
  const { sheetProps, openSheet, closeSheet } = useSheetAction();

  function startRecording() {
    const { isAutoPauseEnabled } = settings.getState();
    recorder.start({ mode, details, isAutoPauseEnabled, countdownMs: COUNTDOWN_S * 1000 });
    settings.setState({ lastMode: mode, isBackgroundLocationExplained: true });
  }

  function handlePress() {
    const isExplained = settings.getState().isBackgroundLocationExplained;
    if (permission.background === 'undetermined' && !isExplained) openSheet();
    else startRecording();
  }

  return (
    <>
      <Button
        title={t('record.start', { mode: t(`record.modes.${mode}`) })}
        icon={Play}
        isIconFilled
        size="large"
        isLoading={isLoading}
        isDisabled={!permission.isGranted}
        onPress={handlePress}
      />
      <BackgroundLocationSheet
        {...sheetProps}
        permission={permission}
        onAnswered={() => closeSheet(startRecording)}
        onClose={() => closeSheet()}
      />
    </>
  );
}
