import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../constants/theme';
import {usePageTitle} from '../../hooks/usePageTitle';
import {useScreen} from '../../hooks/useScreen';
import Chrome from './Chrome';
import FadeIn from './FadeIn';
import IconButton from './IconButton';
import RefreshButton from './RefreshButton';
import Text from './Text';

/**
 * The slim bar of a pushed screen: Back, the title and `actions`, with any
 * children below. Above a TallHeader, set `titleOnScroll`.
 */
const HeaderBar = ({title, titleOnScroll, actions, children}) => {
  const navigation = useNavigation();
  const isScrolled = useScreen(screen => screen.isScrolled);
  usePageTitle(title);

  const titleText = title ? (
    <Text
      heading={titleOnScroll ? undefined : 1}
      variant="heading"
      color="onChrome"
      maxScale={1.5}
      numberOfLines={1}>
      {title}
    </Text>
  ) : null;

  return (
    <Chrome style={styles.chrome}>
      <View style={styles.row}>
        <IconButton
          variant="chrome"
          icon="arrow-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {titleOnScroll
            ? isScrolled && <FadeIn>{titleText}</FadeIn>
            : titleText}
        </View>
        <RefreshButton />
        {actions}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </Chrome>
  );
};

const styles = StyleSheet.create({
  chrome: {gap: SPACE.xs, paddingHorizontal: 6, paddingBottom: SPACE.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, paddingHorizontal: SPACE.xs},
  below: {gap: SPACE.sm, paddingHorizontal: 10, paddingBottom: 10},
});

export default HeaderBar;
