import {useState} from 'react';
import {checkField, FIELDS} from '../../../domain/fields.js';
import {reportService} from '../services/reportService';
import {createPersonalStore} from '../state/keptStore';
import {closeSheet} from '../state/sheet';
import {showToast} from '../state/toast';
import {useWrite} from './useWrite';

const BLANK = {targetId: null, reason: null, note: ''};

// A sheet closes at a touch beside it, which must not cost the note.
const useDraft = createPersonalStore('reportDraft', BLANK);

const send = async report => {
  try {
    await reportService.send(report);
    return "Thanks, we'll review it.";
  } catch (error) {
    // A repeat leaves nothing to do either.
    if (error.status === 409) {
      return error.message;
    }
    throw error;
  }
};

const REPORT = {
  request: send,
  onSuccess: message => {
    useDraft.setState(BLANK);
    closeSheet();
    showToast(message);
  },
};

/** The report sheet's `values`, their `problems`, and its actions. */
export const useReportForm = ({targetType, targetId}) => {
  const [values, setValues] = useState(() => {
    const draft = useDraft.getState();
    return draft.targetId === targetId ? draft : {...BLANK, targetId};
  });
  const [wasTried, setWasTried] = useState(false);
  const {mutate, isPending} = useWrite(REPORT);
  const noteProblem = checkField(FIELDS.reportNote, values.note).problem;

  return {
    values,
    problems: {
      reason: wasTried && !values.reason ? 'Choose a reason.' : undefined,
      note: noteProblem,
    },
    isSending: isPending,
    change: changes => {
      setValues({...values, ...changes});
      useDraft.setState({...values, ...changes});
    },
    submit: () => {
      setWasTried(true);
      if (values.reason && !noteProblem) {
        mutate({...values, targetType});
      }
    },
  };
};
