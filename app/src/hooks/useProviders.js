import {useQuery} from '@tanstack/react-query';
import {authService} from '../services/authService';
import {publicKey} from '../state/queryClient';

/** The query for the providers that this server has set up. */
export const useProviders = () =>
  useQuery({
    queryKey: publicKey('providers'),
    queryFn: authService.providers,
    select: reply => reply.providers,
  });
