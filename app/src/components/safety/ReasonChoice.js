import {REPORT_REASONS} from '../../../../domain/reports.js';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Rows from '../settings/Rows';
import SettingRow from '../settings/SettingRow';

const DETAILS = {
  spam: 'Scams, ads or fake votes',
  abuse: 'Harassment, hate or threats',
  offtopic: "It doesn't belong here",
  other: 'Tell us in the note',
};

/** The four reasons for a report, of which one is chosen. */
const ReasonChoice = ({value, error, onChange}) => {
  useAnnouncement(error);
  return (
    <>
      <Rows outlined role="radiogroup" aria-label="Reason">
        {Object.entries(REPORT_REASONS).map(([reason, title]) => (
          <SettingRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            icon={
              reason === value ? (
                <Icon name="radiobox-marked" size={22} color="accentInk" />
              ) : (
                'radiobox-blank'
              )
            }
            title={title}
            detail={DETAILS[reason]}
            onPress={() => onChange(reason)}
          />
        ))}
      </Rows>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </>
  );
};

export default ReasonChoice;
