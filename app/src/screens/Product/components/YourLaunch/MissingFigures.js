import {View} from 'react-native';
import Bone from '../../../../components/common/Bone';
import Button from '../../../../components/common/Button';
import Skeleton from '../../../../components/common/Skeleton';
import Text from '../../../../components/common/Text';
import {RADIUS, SPACE} from '../../../../constants/theme';
import {retryQuery} from '../../../../hooks/useRefresh';
import {themedStyles} from '../../../../hooks/useTheme';
import {useIsOffline} from '../../../../state/connectivity';

const BONE = {height: 46, radius: RADIUS.chip};

/** Takes the place of a launch's figures while they load, or says why they can't. */
const MissingFigures = ({query}) => {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return query.isFetching ? (
    <Skeleton>
      <View style={styles.row}>
        <Bone {...BONE} width={52} style={styles.bone} />
        <Bone {...BONE} width={80} style={styles.bone} />
        <Bone {...BONE} style={[styles.bone, styles.rest]} />
      </View>
      <Bone width={140} style={[styles.bone, styles.line]} />
    </Skeleton>
  ) : (
    <View style={styles.row}>
      <Text color="inkMuted" style={styles.rest}>
        {isOffline
          ? 'Your figures need a connection.'
          : "Your figures didn't load."}
      </Text>
      <Button
        small
        variant="outline"
        title="Retry"
        onPress={() => retryQuery(query)}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    marginVertical: 6,
  },
  bone: {opacity: 0.25, backgroundColor: colors.accent},
  rest: {flex: 1},
  line: {marginVertical: 15},
}));

export default MissingFigures;
