import {Pressable, StyleSheet} from 'react-native';

// In a browser, only buttons answer the space bar by themselves.
const CHOICES = ['radio', 'tab'];
const pressOnSpace = onPress => event => {
  if (event.key === ' ') {
    event.preventDefault();
    onPress();
  }
};

/** Anything that can be pressed: a button unless `role` says otherwise. */
const Touchable = ({role = 'button', label, disabled, style, ...props}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onKeyDown={CHOICES.includes(role) ? pressOnSpace(props.onPress) : undefined}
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
