import {formatCount} from '../../../../../domain/text.js';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import SettingGroup from '../../../components/settings/SettingGroup';
import SettingRow from '../../../components/settings/SettingRow';
import {useMe} from '../../../hooks/useMe';
import {useOpen} from '../../../hooks/useOpen';
import {openWebsite} from '../../../state/links';
import {useRelations} from '../../../state/relations';

const WebsiteRow = ({path, ...row}) => (
  <SettingRow role="link" onPress={() => openWebsite(path)} {...row}>
    <Icon name="open-in-new" size={18} />
  </SettingRow>
);

/** The way to the member's blocks, and to the rules on the website. */
const SafetySettings = () => {
  const open = useOpen();
  const {data: me} = useMe();
  const blockedCount = useRelations(sets => sets.blockedIds.size);
  return (
    <SettingGroup title="Safety and privacy">
      <SettingRow
        icon="account-cancel-outline"
        title="Blocked members"
        onPress={() => open.screen('BlockedMembers')}>
        {blockedCount > 0 && (
          <Text tabular color="inkMuted">
            {formatCount(blockedCount)}
          </Text>
        )}
        <Icon name="chevron-right" />
      </SettingRow>
      <WebsiteRow icon="file-document-outline" title="Terms" path="/terms" />
      <WebsiteRow
        icon="shield-lock-outline"
        title="Privacy policy"
        path="/privacy"
      />
      {me?.moderator && (
        <WebsiteRow icon="gavel" title="Moderation" path="/moderation" />
      )}
    </SettingGroup>
  );
};

export default SafetySettings;
