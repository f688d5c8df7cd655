import {PROVIDER_NAMES} from '../../../../../domain/providers.js';
import Bone from '../../../components/common/Bone';
import Button from '../../../components/common/Button';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import QueryState from '../../../components/common/QueryState';
import Skeleton from '../../../components/common/Skeleton';
import Text from '../../../components/common/Text';
import SettingGroup from '../../../components/settings/SettingGroup';
import SettingRow from '../../../components/settings/SettingRow';
import ProviderMark from '../../../components/SignIn/ProviderMark';
import {RADIUS} from '../../../constants/theme';
import {
  linkProvider,
  unlinkProvider,
  useLinkedSignIns,
} from '../../../hooks/useLinkedSignIns';
import {useBusyProvider} from '../../../state/providerFlow';
import {openSheet} from '../../../state/sheet';

const confirmUnlink = provider =>
  openSheet(ConfirmSheet, {
    picture: <ProviderMark provider={provider} size={40} />,
    title: `Unlink ${PROVIDER_NAMES[provider]}?`,
    message: 'It will no longer open this account.',
    confirmTitle: 'Unlink',
    onConfirm: () => unlinkProvider(provider),
  });

const describe = identity => {
  if (!identity) {
    return 'Not linked';
  }
  return identity.login ? `Linked as @${identity.login}` : 'Linked';
};

const SignInRow = ({provider, identity, hasAnother}) => {
  const busyProvider = useBusyProvider();
  const name = PROVIDER_NAMES[provider];
  const verb = identity ? 'Unlink' : 'Link';
  return (
    <SettingRow
      icon={<ProviderMark provider={provider} />}
      title={name}
      detail={describe(identity)}>
      {identity && !hasAnother ? (
        <Text variant="caption" color="inkMuted">
          Your only sign-in
        </Text>
      ) : (
        <Button
          small
          variant="outline"
          title={verb}
          label={`${verb} ${name}`}
          busy={provider === busyProvider}
          disabled={Boolean(busyProvider) && provider !== busyProvider}
          onPress={() => (identity ? confirmUnlink : linkProvider)(provider)}
        />
      )}
    </SettingRow>
  );
};

const SKELETON = (
  <Skeleton>
    {Object.entries(PROVIDER_NAMES).map(([provider, name]) => (
      <SettingRow
        key={provider}
        icon={<ProviderMark provider={provider} />}
        title={name}
        detail="Checking…">
        <Bone width={56} height={34} radius={RADIUS.control} />
      </SettingRow>
    ))}
  </Skeleton>
);

/** The providers that open this account, each to link or unlink. */
const LinkedSignIns = () => {
  const query = useLinkedSignIns();
  return (
    <SettingGroup
      title="Linked sign-ins"
      note="Each opens this account, here and on the website.">
      {query.data ? (
        query.data.map(row => <SignInRow key={row.provider} {...row} />)
      ) : (
        <QueryState query={query} skeleton={SKELETON} />
      )}
    </SettingGroup>
  );
};

export default LinkedSignIns;
