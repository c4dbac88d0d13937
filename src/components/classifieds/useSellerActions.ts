import { useNavigation } from '@react-navigation/native';
import {
  useDeleteClassifiedAdMutation,
  useSetClassifiedAdSoldMutation,
  type ClassifiedAdSummary,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs, type MenuAction } from '../common/DialogProvider';

interface SellerActions {
  editAction: MenuAction;
  /** Marks ad as sold, or puts a sold one back on sale. */
  soldAction: MenuAction;
  deleteAction: MenuAction;
  isSavingSoldState: boolean;
}

export function useSellerActions(
  ad: ClassifiedAdSummary,
  onDeleted?: () => void,
): SellerActions {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [setSold, { isLoading }] = useSetClassifiedAdSoldMutation();
  const [deleteAd] = useDeleteClassifiedAdMutation();

  async function handleToggleSold(): Promise<void> {
    await awaitWithFeedback(
      setSold({ adId: ad.id, soldStateInput: { isSold: !ad.isSold } }),
      ad.isSold ? 'Back on sale' : 'Marked as sold',
    );
  }

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this ad?',
      message:
        'The ad and its photos are removed. Your conversations stay. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(deleteAd({ adId: ad.id }), 'Ad deleted'))
    ) {
      onDeleted?.();
    }
  }

  return {
    editAction: {
      label: 'Edit ad',
      icon: 'pencil-outline',
      onPress: () =>
        navigation.navigate('EditClassifiedAd', { classifiedAdId: ad.id }),
    },
    soldAction: {
      label: ad.isSold ? 'Put back on sale' : 'Mark as sold',
      icon: ad.isSold ? 'restore' : 'check-circle-outline',
      onPress: handleToggleSold,
    },
    deleteAction: {
      label: 'Delete ad',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: handleDeletePress,
    },
    isSavingSoldState: isLoading,
  };
}
