import { getChinaDate } from '@jianglin/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { usePorts } from '@/providers/PortsProvider';
import { useConnection, useSessionStore } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

/** Downloads the user's data and passes it to the share sheet as a JSON file. */
export function useExportAccount(): UseMutationResult<void, unknown, void> {
  const { api } = useConnection();
  const { sharing } = usePorts();
  const { showError } = useToast();

  async function exportAccount(): Promise<void> {
    const accountExport = await api.callRoute('exportAccount', {});
    const fileName = `jianglin-${getChinaDate(accountExport.exportedAt)}.json`;
    await sharing.shareJsonFile(fileName, JSON.stringify(accountExport, null, 2));
  }

  return useMutation({ mutationFn: exportAccount, onError: showError });
}

export function useDeleteAccount(): RouteMutation<'deleteMe'> {
  const { endSession } = useSessionStore();
  return useRouteMutation('deleteMe', [], () => void endSession());
}
