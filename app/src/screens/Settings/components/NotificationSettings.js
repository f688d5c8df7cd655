import SettingGroup from '../../../components/settings/SettingGroup';
import {NOTIFICATION_KINDS} from '../../../constants/notifications';
import NotificationSwitch from './NotificationSwitch';
import PermissionRow from './PermissionRow';

/** The three notification switches. */
const NotificationSettings = () => (
  <SettingGroup
    title="Notifications"
    note="Activity lists everything, whichever of these are on.">
    <PermissionRow />
    {Object.values(NOTIFICATION_KINDS).map(kind => (
      <NotificationSwitch key={kind.pref} kind={kind} />
    ))}
  </SettingGroup>
);

export default NotificationSettings;
