import {View} from 'react-native';
import {RADIUS, SPACE} from '../../constants/theme';
import {themedStyles} from '../../hooks/useTheme';
import Bone from './Bone';
import RowsSkeleton from './RowsSkeleton';

/** The skeleton of a screen with a TallHeader. `round` is for a member's. */
const PageSkeleton = ({round, children = <RowsSkeleton count={4} />}) => {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Bone
            onChrome
            width={64}
            height={64}
            radius={round ? RADIUS.round : RADIUS.card}
          />
          <View style={styles.lines}>
            <Bone onChrome width="55%" height={20} />
            <Bone onChrome width="85%" />
          </View>
        </View>
        <Bone onChrome height={48} radius={RADIUS.control} />
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, overflow: 'hidden'},
  header: {
    gap: SPACE.lg,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: 14,
    backgroundColor: colors.chrome,
  },
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14},
  lines: {flex: 1, gap: SPACE.md},
}));

export default PageSkeleton;
