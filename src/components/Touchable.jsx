import { Pressable, StyleSheet } from 'react-native';

/** A pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({ isDisabled = false, label, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
