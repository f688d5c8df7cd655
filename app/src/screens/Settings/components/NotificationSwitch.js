import {Platform, StyleSheet, Switch} from 'react-native';
import Bone from '../../../components/common/Bone';
import SettingRow from '../../../components/settings/SettingRow';
import {usePref} from '../../../hooks/useNotificationSettings';
import {useColors} from '../../../hooks/useTheme';

const SIZE = {width: 48, height: 24};

/** The switch for one of NOTIFICATION_KINDS. */
const NotificationSwitch = ({kind}) => {
  const colors = useColors();
  const {isOn, setOn} = usePref(kind.pref);
  return (
    <SettingRow icon={kind.icon} title={kind.name} detail={kind.description}>
      {isOn === undefined ? (
        <Bone {...SIZE} />
      ) : (
        <Switch
          aria-label={kind.name}
          value={isOn}
          onValueChange={setOn}
          trackColor={{false: colors.onChromeMuted, true: colors.accent}}
          thumbColor={colors.onChrome}
          activeThumbColor={colors.onChrome}
          style={styles.switch}
        />
      )}
    </SettingRow>
  );
};

const styles = StyleSheet.create({
  switch: Platform.select({web: SIZE, default: {}}),
});

export default NotificationSwitch;
