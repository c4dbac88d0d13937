import { useState } from 'react';
import {
  useDeleteRouteMutation,
  useUpdateRouteMutation,
  type RouteSummary,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';
import { useToast } from '../common/ToastProvider';
import type { RouteFormValues } from './routeForm';
import { SHARING_CONSEQUENCE } from './RouteFormFields';
import { RouteFormSheet } from './RouteFormSheet';

interface RouteMenuButtonProps {
  route: RouteSummary;
  onDeleted?: () => void;
}

/** The owner's actions on a route. */
export function RouteMenuButton({ route, onDeleted }: RouteMenuButtonProps) {
  const { id: routeId, name, activity, isShared } = route;
  const { showMenu, confirm } = useDialogs();
  const showToast = useToast();
  const awaitWithFeedback = useRequestFeedback();
  const [updateRoute, update] = useUpdateRouteMutation();
  const [deleteRoute] = useDeleteRouteMutation();
  const [isEditing, setIsEditing] = useState(false);

  function handleEditPress(): void {
    update.reset();
    setIsEditing(true);
  }

  async function handleEditSubmit(routeUpdate: RouteFormValues): Promise<void> {
    const { error } = await updateRoute({ routeId, routeUpdate });
    if (!error) {
      setIsEditing(false);
      showToast('Route updated');
    }
  }

  function handleSharingPress(): void {
    awaitWithFeedback(
      updateRoute({ routeId, routeUpdate: { isShared: !isShared } }),
      isShared ? 'The route is private again' : 'Shared to the library',
    );
  }

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this route?',
      message: `“${name}” will be gone for good. Runs planned on it keep their map.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(deleteRoute({ routeId }), 'Route deleted'))
    ) {
      onDeleted?.();
    }
  }

  function handleMenuPress(): void {
    showMenu(name, [
      {
        label: 'Rename or edit',
        icon: 'pencil-outline',
        onPress: handleEditPress,
      },
      isShared
        ? {
            label: 'Stop sharing',
            description: 'It leaves the library, and only you can open it.',
            icon: 'lock-outline',
            onPress: handleSharingPress,
          }
        : {
            label: 'Share to the library',
            description: SHARING_CONSEQUENCE,
            icon: 'earth',
            onPress: handleSharingPress,
          },
      {
        label: 'Delete route',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: handleDeletePress,
      },
    ]);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${name}`}
        onPress={handleMenuPress}
      />
      {/* Closing the sheet keeps the input, until the saved values change. */}
      <RouteFormSheet
        key={JSON.stringify([name, activity, isShared])}
        isVisible={isEditing}
        title="Edit route"
        initialValues={{ name, activity, isShared }}
        error={update.error}
        onSubmit={handleEditSubmit}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
