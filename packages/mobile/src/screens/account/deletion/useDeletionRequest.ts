import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { requestDeletion } from '../../../services/deletion';
import { DELETION_STATUS_QUERY_KEY } from './useDeletionStatus';

export function useDeletionRequest() {
  const navigation = useNavigation();
  const { api, queryClient, session } = useServices();
  const { showErrorToast } = useToast();

  return useMutation({
    mutationFn: () => requestDeletion(api),
    onSuccess: async ({ erasureAt }) => {
      navigation.reset({
        routes: [
          { name: 'Tabs' },
          { name: 'DeletionRequested', params: { erasureAt } },
        ],
      });
      await session.endSession();
    },
    onError: error => {
      showErrorToast(error);
      void queryClient.invalidateQueries({
        queryKey: DELETION_STATUS_QUERY_KEY,
      });
    },
  });
}
