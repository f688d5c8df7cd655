import {StyleSheet, View} from 'react-native';
import {PROVIDER_NAMES} from '../../../../domain/providers.js';
import {RADIUS, SPACE} from '../../constants/theme';
import {useProviders} from '../../hooks/useProviders';
import {signIn} from '../../state/account';
import {useBusyProvider} from '../../state/providerFlow';
import Bone from '../common/Bone';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import QueryState from '../common/QueryState';
import Skeleton from '../common/Skeleton';
import ProviderMark from './ProviderMark';
import TermsNote from './TermsNote';

/** A button for each provider, and the terms. `action` completes after signing in. */
const SignInButtons = ({action}) => {
  const query = useProviders();
  const busyProvider = useBusyProvider();

  if (!query.data) {
    const skeleton = (
      <Skeleton count={4} style={styles.buttons}>
        <Bone height={48} radius={RADIUS.control} />
      </Skeleton>
    );
    return (
      <QueryState
        query={query}
        skeleton={
          <View>
            {skeleton}
            <TermsNote />
          </View>
        }
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="account-off-outline"
        title="Sign-in isn't set up on this server yet."
        message="You can still browse every launch."
        style={styles.none}
      />
    );
  }
  return (
    <View>
      <View style={styles.buttons}>
        {query.data.map(provider => (
          <Button
            key={provider}
            variant="outline"
            icon={<ProviderMark provider={provider} />}
            title={`Continue with ${PROVIDER_NAMES[provider]}`}
            busy={provider === busyProvider}
            disabled={Boolean(busyProvider) && provider !== busyProvider}
            onPress={() => signIn(provider, action)}
          />
        ))}
      </View>
      <TermsNote />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {gap: 10},
  none: {paddingVertical: SPACE.lg},
});

export default SignInButtons;
