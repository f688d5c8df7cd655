import {useState} from 'react';
import SettingGroup from '../../../components/settings/SettingGroup';
import SettingRow from '../../../components/settings/SettingRow';
import {useMe} from '../../../hooks/useMe';
import {signOut} from '../../../state/account';
import DeleteAccountDialog from './DeleteAccountDialog';

/** The two ways to leave: from this device, or for good. */
const AccountSettings = () => {
  const {data: me} = useMe();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <>
      <SettingGroup title="Account" note={me && `Signed in as @${me.handle}.`}>
        <SettingRow icon="logout" title="Sign out" onPress={signOut} />
        <SettingRow
          isDanger
          icon="delete-outline"
          title="Delete account"
          onPress={() => setIsDeleting(true)}
        />
      </SettingGroup>
      {isDeleting && (
        <DeleteAccountDialog onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
};

export default AccountSettings;
