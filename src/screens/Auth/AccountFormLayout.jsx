import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Headline } from '../../components/Headline';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { ErrorNotice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { useAccount } from '../../data/accountContext';
import { spacing } from '../../theme/metrics';

const ICON_MIN_WINDOW_HEIGHT = 700;

/**
 * The frame of the password and deletion screens, with `action` as the main button. It is dark
 * like Sign in until a user is signed in, and then light like Profile.
 */
export function AccountFormLayout({
  icon,
  iconColor,
  headlineKey,
  message,
  error,
  action,
  children,
}) {
  const isSignedIn = useAccount() !== null;
  const { height } = useWindowDimensions();
  return (
    <Screen
      tone={isSignedIn ? 'light' : 'dark'}
      hasOfflineBanner={isSignedIn}
      footer={
        <>
          <ErrorNotice error={error} />
          {action}
        </>
      }
    >
      <ScreenHeader />
      <ScrollContent gap={spacing.md}>
        {height >= ICON_MIN_WINDOW_HEIGHT && <IconTile icon={icon} color={iconColor} size={60} />}
        <View style={styles.introduction}>
          <Headline i18nKey={headlineKey} />
          <Text color="muted">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.sm, marginBottom: spacing.sm } });
