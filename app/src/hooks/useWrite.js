import {useMutation} from '@tanstack/react-query';
import {writeOptions} from '../state/writes';

/** `useMutation` by the app's one path for writes: see `writeOptions`. */
export const useWrite = definition => useMutation(writeOptions(definition));
