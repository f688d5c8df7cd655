import {useQuery} from '@tanstack/react-query';
import {relationsQuery} from '../state/relations';
import {useMemberId} from '../state/session';

/** Keeps state/relations.js up to date. Called once, at the root. */
export const useFreshRelations = () => {
  useQuery({
    ...relationsQuery(),
    enabled: Boolean(useMemberId()),
    notifyOnChangeProps: [],
  });
};
