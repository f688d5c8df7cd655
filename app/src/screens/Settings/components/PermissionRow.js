import Button from '../../../components/common/Button';
import SettingRow from '../../../components/settings/SettingRow';
import {useNotificationPermission} from '../../../hooks/useNotificationSettings';

const ICON = 'bell-off-outline';

/** What keeps notifications from showing on this device, and the way past it. */
const PermissionRow = () => {
  const {permission, ask, openSettings} = useNotificationPermission();
  switch (permission) {
    case 'undecided':
      return (
        <SettingRow
          icon={ICON}
          title="Sunup needs your permission to notify you.">
          <Button small title="Allow" onPress={ask} />
        </SettingRow>
      );
    case 'denied':
      return (
        <SettingRow
          icon={ICON}
          title="Enable notifications in system settings."
          detail={
            !openSettings &&
            "In a browser, they are in this site's settings, beside the address."
          }>
          {openSettings && (
            <Button small title="Open settings" onPress={openSettings} />
          )}
        </SettingRow>
      );
    case 'unsupported':
      return (
        <SettingRow
          icon={ICON}
          title="This browser can't show notifications."
          detail="The switches still apply to your other devices."
        />
      );
    default:
      return null;
  }
};

export default PermissionRow;
