import {checkField} from '../../domain/fields.js';
import {invalid} from './errors.js';

/** Refuses with the first of `problems`; forms find them all on the error. */
export const refuseProblems = problems => {
  const [field] = Object.keys(problems);
  if (field) {
    throw invalid(problems[field], {field, problems});
  }
};

/** Checks `input` by `rules`, both keyed by field: `{values, problems}`. */
export const checkFields = (rules, input) => {
  const values = {};
  const problems = {};
  for (const [field, rule] of Object.entries(rules)) {
    const {value, problem} = checkField(rule, input[field] ?? '');
    if (problem) {
      problems[field] = problem;
    } else {
      values[field] = value;
    }
  }
  return {values, problems};
};

/** The values to store from `input`, or a 422 that names the field. */
export const readFields = (rules, input) => {
  const {values, problems} = checkFields(rules, input);
  refuseProblems(problems);
  return values;
};
