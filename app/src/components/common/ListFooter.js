import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {useIsOffline} from '../../state/connectivity';
import Button from './Button';
import Spinner from './Spinner';
import Text from './Text';

/** The end of a list that has more pages: the next one is coming, or why not. */
const ListFooter = ({query}) => {
  const isOffline = useIsOffline();
  const hasFailed = query.isFetchNextPageError && !query.isFetching;
  if (!isOffline && !hasFailed) {
    // Spinning out of sight would keep every frame busy.
    return (
      <Spinner
        animating={query.isFetching}
        aria-hidden={!query.isFetching}
        style={styles.footer}
      />
    );
  }
  return (
    <View style={styles.footer}>
      <Text center variant="tagline" color="inkMuted">
        {isOffline
          ? "There's more when you're back online."
          : query.error.message}
      </Text>
      {!isOffline && (
        <Button
          small
          variant="outline"
          title="Retry"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACE.xs, padding: SPACE.lg},
});

export default ListFooter;
