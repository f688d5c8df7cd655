import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../../../../domain/text.js';
import Text from '../../../../components/common/Text';
import {SPACE} from '../../../../constants/theme';
import {useToday} from '../../../../state/clock';
import HourChart from './HourChart';

const Figure = ({value, caption}) => (
  <View accessible style={styles.figure}>
    <Text tabular variant="title" maxScale={1.5}>
      {value}
    </Text>
    <Text variant="caption" color="inkMuted">
      {caption}
    </Text>
  </View>
);

/** A launch's rank and last hour, beside the chart of its day. */
const Figures = ({figures, isLive}) => (
  <View style={styles.row}>
    <Figure
      value={`#${figures.rank}`}
      caption={isLive ? 'live rank' : 'last rank'}
    />
    <Figure
      value={`+${formatCount(figures.votesLastHour)}`}
      caption="in the last hour"
    />
    <HourChart
      votesByHour={figures.votesByHour}
      isRunning={figures.launchDay === useToday()}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
    marginTop: 6,
  },
  figure: {minWidth: 52},
});

export default Figures;
