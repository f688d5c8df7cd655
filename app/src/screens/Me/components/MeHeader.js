import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Chrome from '../../../components/common/Chrome';
import IconButton from '../../../components/common/IconButton';
import RefreshButton from '../../../components/common/RefreshButton';
import MakerFigures from '../../../components/MakerFigures';
import {SPACE} from '../../../constants/theme';
import {useOpen} from '../../../hooks/useOpen';
import {useOwnProfile} from '../../../hooks/useOwnProfile';
import {useLayout} from '../../../hooks/useTheme';
import Identity from './Identity';
import MeTabs from './MeTabs';

// This header stays put, so on a short screen the figures yield to the list.
const SHORTEST_WITH_FIGURES = 400;

/** The member, the ways to edit and set things, and the choice of list. */
const MeHeader = ({memberId, tab, onChangeTab}) => {
  const open = useOpen();
  const profile = useOwnProfile(memberId);
  const {height} = useWindowDimensions();
  const {textScale} = useLayout();

  return (
    <Chrome style={styles.header}>
      <View style={[styles.row, styles.spaced]}>
        <Identity profile={profile} />
        <IconButton
          variant="raised"
          size={22}
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => open.screen('EditProfile')}
        />
        <IconButton
          variant="raised"
          size={22}
          icon="cog-outline"
          label="Settings"
          onPress={() => open.screen('Settings')}
        />
      </View>
      {profile && height / textScale >= SHORTEST_WITH_FIGURES && (
        <View style={styles.row}>
          <MakerFigures profile={profile} style={styles.figures} />
          <RefreshButton style={styles.refresh} />
        </View>
      )}
      <MeTabs value={tab} onChange={onChangeTab} />
    </Chrome>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACE.md, paddingTop: SPACE.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  spaced: {gap: SPACE.sm},
  figures: {flex: 1},
  refresh: {marginVertical: -SPACE.xs, marginLeft: -SPACE.sm},
});

export default MeHeader;
