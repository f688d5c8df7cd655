import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useMemo} from 'react';
import DateTimePicker from 'react-native-ui-datepicker';
import {FIRST_DAY} from '../../../../../domain/days.js';
import Icon from '../../../components/common/Icon';
import Sheet from '../../../components/common/Sheet';
import {FONTS, RADIUS, SPACE, TOUCH_TARGET} from '../../../constants/theme';
import {themedStyles} from '../../../hooks/useTheme';
import {closeSheet} from '../../../state/sheet';

const ARROWS = {
  IconPrev: <Icon name="chevron-left" size={24} color="ink" />,
  IconNext: <Icon name="chevron-right" size={24} color="ink" />,
};

/**
 * The calendar of launch days. The picker thinks in the device's time zone, so a
 * day goes in as local midnight and comes out by its local date.
 */
const DayPicker = ({day, today, onPick}) => {
  const styles = useStyles();
  const dates = useMemo(
    () => ({
      date: parseISO(day),
      minDate: parseISO(FIRST_DAY),
      maxDate: parseISO(today),
    }),
    [day, today],
  );
  const pick = ({date}) => {
    closeSheet();
    onPick(lightFormat(date, 'yyyy-MM-dd'));
  };

  return (
    <Sheet title="Pick a day">
      <DateTimePicker
        mode="single"
        {...dates}
        onChange={pick}
        components={ARROWS}
        styles={styles}
      />
    </Sheet>
  );
};

const useStyles = themedStyles(colors => {
  const label = {fontFamily: FONTS.semiBold, fontSize: 15, color: colors.ink};
  const cell = {borderRadius: RADIUS.control};
  const selected = {backgroundColor: colors.accent};
  const selectedLabel = {fontFamily: FONTS.extraBold, color: colors.onAccent};
  const control = {
    ...cell,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  };
  const selector = {...control, paddingHorizontal: SPACE.md};
  return {
    header: {marginBottom: SPACE.sm},
    button_prev: control,
    button_next: control,
    month_selector: selector,
    year_selector: selector,
    month_selector_label: {...label, fontFamily: FONTS.bold},
    year_selector_label: {...label, fontFamily: FONTS.bold},
    weekday_label: {...label, fontSize: 12, color: colors.inkMuted},
    day: cell,
    month: cell,
    year: cell,
    day_label: label,
    month_label: label,
    year_label: label,
    selected,
    selected_month: selected,
    selected_year: selected,
    selected_label: selectedLabel,
    selected_month_label: selectedLabel,
    selected_year_label: selectedLabel,
    disabled: {opacity: 0.35},
  };
});

export default DayPicker;
