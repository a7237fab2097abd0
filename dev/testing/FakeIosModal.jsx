import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Replaces the preset's `Modal` mock, which never calls `onDismiss` as iOS does. */
export function FakeIosModal({ visible = true, onDismiss, children }) {
  const notifyDismissed = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (!visible) notifyDismissed();
  }, [visible]);

  return visible ? <View>{children}</View> : null;
}
