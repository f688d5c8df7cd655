import {closeSheet} from '../../state/sheet';
import Sheet from '../common/Sheet';
import Rows from '../settings/Rows';
import SettingRow from '../settings/SettingRow';

const choose = ({staysOpen, onPress}) => {
  if (!staysOpen) {
    closeSheet();
  }
  onPress();
};

/** A menu of `items`: `{icon, label, onPress, isDanger, staysOpen}`. */
const MenuSheet = ({title, message, items}) => (
  <Sheet title={title} message={message}>
    <Rows outlined>
      {items.map(item => (
        <SettingRow
          key={item.label}
          icon={item.icon}
          title={item.label}
          isDanger={item.isDanger}
          onPress={() => choose(item)}
        />
      ))}
    </Rows>
  </Sheet>
);

export default MenuSheet;
