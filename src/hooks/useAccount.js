import {useMutation, useQuery} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {
  createExportUrl,
  deleteAccount,
  fetchDeletionPreview,
} from '../services/accountApi';
import {useEndSession} from './useSession';

export function useDeletionPreview() {
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: fetchDeletionPreview,
    // A cached preview could promise a refund whose deadline has passed.
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  const endSession = useEndSession();
  return useMutation({mutationFn: deleteAccount, onSuccess: endSession});
}

/** Opens the export in the system browser, which can save a file on both platforms. */
export function useDownloadExport() {
  return useMutation({
    mutationFn: async () => Linking.openURL(await createExportUrl()),
  });
}
