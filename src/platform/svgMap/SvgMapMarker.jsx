import { Pressable, StyleSheet, View } from 'react-native';

export function SvgMapMarker({ marker, position }) {
  const { content, anchor = 'center', label, onPress } = marker;
  const style = [styles[anchor], { left: position.x, top: position.y }];

  if (!onPress) {
    return (
      <View accessible={Boolean(label)} aria-label={label} style={[style, styles.inert]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" aria-label={label} hitSlop={8} onPress={() => onPress()} style={style}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  bottom: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-100%' }] },
  inert: { pointerEvents: 'none' },
});
