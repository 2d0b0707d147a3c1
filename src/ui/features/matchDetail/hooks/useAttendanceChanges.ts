import { markAttendance } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import type { AttendanceChange, AttendanceEntry } from '@sidefoot/api-contract';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useShowError } from '@ui/shared/hooks/useShowError';

interface AttendanceChanges {
  /** The stored entries with the pending changes applied. A change that fails drops out. */
  players: AttendanceEntry[];
  isSaving: boolean;
  saveChanges: (changes: AttendanceChange[]) => void;
}

export function useAttendanceChanges(
  matchId: string,
  storedEntries: AttendanceEntry[],
): AttendanceChanges {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const showError = useShowError();
  const queryKey = queryKeys.attendance(matchId);

  const mutation = useMutation({
    mutationKey: queryKey,
    // A scope sends the requests one at a time, so the last tap wins.
    scope: { id: queryKey.join() },
    mutationFn: (changes: AttendanceChange[]) => markAttendance(api, matchId, changes),
    async onSuccess(list) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, list);
    },
    onError: showError,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as AttendanceChange[],
  }).flat();
  const changesByUserId = new Map(pendingChanges.map(change => [change.userId, change]));

  return {
    players: storedEntries.map(entry => ({ ...entry, ...changesByUserId.get(entry.userId) })),
    isSaving: pendingChanges.length > 0,
    saveChanges: mutation.mutate,
  };
}
