import {ScrollView, View} from 'react-native';
import BrandMark from '../../../components/BrandMark';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import OfflineBanner from '../../../components/common/OfflineBanner';
import SectionLabel from '../../../components/common/SectionLabel';
import TabHeader from '../../../components/common/TabHeader';
import Text from '../../../components/common/Text';
import SignInButtons from '../../../components/SignIn/SignInButtons';
import {RADIUS, SPACE} from '../../../constants/theme';
import {themedStyles} from '../../../hooks/useTheme';

const REASONS = [
  {
    icon: 'chevron-up',
    title: 'Back what you like',
    text: 'Upvotes alone decide who wins the day.',
  },
  {
    icon: 'account-heart-outline',
    title: 'Follow makers',
    text: 'Their next launch comes to your feed.',
  },
  {
    icon: 'comment-outline',
    title: 'Join the conversation',
    text: 'Ask questions and give feedback.',
  },
];

/** A guest's Me: why to sign in, and the buttons to do it. */
const Welcome = () => {
  const styles = useStyles();
  return (
    <>
      <TabHeader title="Join Sunup" leading={<BrandMark />}>
        <Text color="onChromeMuted" maxScale={1.5}>
          One member, one vote. No ads, no tracking.
        </Text>
      </TabHeader>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.reasons}>
          {REASONS.map(({icon, title, text}) => (
            <View key={icon} style={styles.reason}>
              <View style={styles.tile}>
                <Icon name={icon} size={22} color="accentInk" />
              </View>
              <View style={styles.words}>
                <Text variant="button">{title}</Text>
                <Text variant="tagline" color="inkMuted">
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </Card>
        <SectionLabel title="Sign in or sign up" />
        <Card>
          <SignInButtons />
        </Card>
      </ScrollView>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  content: {paddingVertical: SPACE.md},
  reasons: {gap: SPACE.lg, paddingVertical: SPACE.lg},
  reason: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  tile: {
    padding: 9,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentSoft,
  },
  words: {flex: 1},
}));

export default Welcome;
