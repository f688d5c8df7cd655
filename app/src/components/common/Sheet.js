import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import Text from './Text';

// The body keeps its own touches, to scroll; the grip above it drags the sheet.
const keepTouch = () => true;

/** The body of a sheet: a `picture`, a title and a `message` above its children. */
const Sheet = ({picture, title, message, children}) => (
  <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
    <View onStartShouldSetResponder={keepTouch} style={styles.content}>
      <View style={styles.heading}>
        {picture && <View style={styles.picture}>{picture}</View>}
        <Text center heading={2} variant="subtitle" maxScale={1.5}>
          {title}
        </Text>
        {message ? (
          <Text center color="inkMuted">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {gap: SPACE.md, paddingHorizontal: 20, paddingBottom: SPACE.lg},
  heading: {gap: SPACE.xs, paddingBottom: SPACE.xs},
  picture: {alignItems: 'center', paddingBottom: SPACE.sm},
});

export default Sheet;
