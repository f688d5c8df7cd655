import {FIELDS} from '../../../../domain/fields.js';
import {useReportForm} from '../../hooks/useReportForm';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';
import ReasonChoice from './ReasonChoice';

/** Reports the product, comment or member called `name` to the moderators. */
const ReportSheet = ({targetType, targetId, name}) => {
  const {values, problems, isSending, change, submit} = useReportForm({
    targetType,
    targetId,
  });
  return (
    <Sheet
      title={`Report ${name}`}
      message="Only moderators see who sent a report.">
      <ReasonChoice
        value={values.reason}
        error={problems.reason}
        onChange={reason => change({reason})}
      />
      <TextField
        multiline
        label="Note (optional)"
        max={FIELDS.reportNote.max}
        value={values.note}
        error={problems.note}
        onChangeText={note => change({note})}
      />
      <Button title="Submit report" busy={isSending} onPress={submit} />
    </Sheet>
  );
};

export default ReportSheet;
