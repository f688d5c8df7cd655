import {Pressable, StyleSheet} from 'react-native';

/** Anything that can be pressed: a button unless `role` says otherwise. */
const Touchable = ({role = 'button', label, disabled, style, ...props}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});

export default Touchable;
