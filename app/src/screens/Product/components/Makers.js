import {View} from 'react-native';
import MemberLine from '../../../components/MemberLine';
import {themedStyles} from '../../../hooks/useTheme';

/** The makers of `product`, at the foot of its about card. */
const Makers = ({product}) => {
  const styles = useStyles();
  return product.makers.map(maker => (
    <View key={maker.id} style={styles.maker}>
      <MemberLine member={maker} title="Maker" />
    </View>
  ));
};

const useStyles = themedStyles(colors => ({
  maker: {borderTopWidth: 1, borderTopColor: colors.line},
}));

export default Makers;
