import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/page/Screen';
import { useCountdownS, useRecorderState } from '../../data/hooks/recorder';
import { useSetting } from '../../data/hooks/settings';
import { ActivePanel } from './active/ActivePanel';
import { useLocationPermission } from './location/useLocationPermission';
import { RecordMap } from './map/RecordMap';
import { Countdown } from './ready/Countdown';
import { ReadyPanel } from './ready/ReadyPanel';
import { useFollowedRoute } from './useFollowedRoute';

/** Returns the ID of a session that was saved while this screen was on top, or null. */
function useSavedSessionId() {
  const savedId = useRecorderState((state) => state.savedSession?.id ?? null);
  const isFocused = useIsFocused();
  const [ignoredId, setIgnoredId] = useState(savedId);
  if (!isFocused && savedId !== ignoredId) setIgnoredId(savedId);
  return savedId === ignoredId ? null : savedId;
}

/**
 * The route's parameters are the next session's setup: `mode`, and the details that are stored
 * with it (`routeId`, `plannedRunId`).
 */
export function RecordScreen({ navigation, route }) {
  const [lastMode] = useSetting('lastMode');
  const { mode = lastMode, ...details } = route.params ?? {};
  const { followedRoute, routeCoordinates } = useFollowedRoute(details.routeId);
  const permission = useLocationPermission();
  const hasSession = useRecorderState((state) => state.sessionId !== null);
  const countdownS = useCountdownS();
  const savedSessionId = useSavedSessionId();

  useEffect(() => {
    if (savedSessionId) navigation.replace('SessionSummary', { sessionId: savedSessionId });
  }, [navigation, savedSessionId]);

  if (savedSessionId) return <Screen tone="dark" hasOfflineBanner={false} />;
  return (
    <Screen tone="dark" isFullBleed hasOfflineBanner={false}>
      {/* The map stays mounted under the countdown, so that its tiles do not load again. */}
      <View aria-hidden={countdownS > 0} style={styles.content}>
        <RecordMap
          permission={permission}
          route={followedRoute}
          routeCoordinates={routeCoordinates}
        />
        {!hasSession && (
          <ReadyPanel mode={mode} details={{ ...details, followedRoute }} permission={permission} />
        )}
        {hasSession && countdownS === 0 && <ActivePanel permission={permission} />}
      </View>
      {countdownS > 0 && <Countdown mode={mode} remainingS={countdownS} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
