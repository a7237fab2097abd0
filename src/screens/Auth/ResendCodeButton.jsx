import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../data/accountContext';
import { usePlatform } from '../../platformContext';

// The server sends no new code sooner than this.
const RESEND_DELAY_S = 60;

/** Counts down from its mount, when the first code was requested, and then offers another. */
export function ResendCodeButton({ email }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { clock } = usePlatform();
  const [remainingS, setRemainingS] = useState(RESEND_DELAY_S);
  const [isSending, setIsSending] = useState(false);
  const isWaiting = remainingS > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    // Timers stop while the user is in their mail app, so the countdown reads the clock.
    const endMs = clock.getWallTimeMs() + RESEND_DELAY_S * 1000;
    const timer = setInterval(
      () => setRemainingS(Math.ceil((endMs - clock.getWallTimeMs()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  async function resendCode() {
    setIsSending(true);
    try {
      await auth.requestResetCode(email);
      setRemainingS(RESEND_DELAY_S);
      showToast(t('auth.reset.resent'));
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return isWaiting ? (
    <Text variant="caption" isDense color="muted" isTabular>
      {t('auth.reset.resendIn', { count: remainingS })}
    </Text>
  ) : (
    <TextButton title={t('auth.reset.resend')} isDisabled={isSending} onPress={resendCode} />
  );
}
