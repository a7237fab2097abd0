import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../theme/colors';
import { usePalette } from '../../theme/tone';
import { useIsOnline } from '../state/useIsOnline';

/** The pull-to-refresh control for `onRefresh`. It spins only for a refresh that the user began. */
export function useRefreshControl(onRefresh) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={palette.muted}
      colors={[colors.cobalt]}
    />
  );
}
