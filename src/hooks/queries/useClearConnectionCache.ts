import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Returns a function that removes every cached connection. The persister then rewrites the stored copy. */
export function useClearConnectionCache(): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.removeQueries({ queryKey: queryKeys.connectionLists });
    queryClient.removeQueries({ queryKey: queryKeys.allRefreshedConnections });
  };
}
