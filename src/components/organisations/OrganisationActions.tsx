import { useNavigation } from '@react-navigation/native';
import {
  useDeleteOrganisationMutation,
  type OrganisationDetail,
} from '../../api/generated';
import { LINK_PREFIX } from '../../config/links';
import { useReportAction } from '../../hooks/useReportAction';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useServices } from '../../services';
import { useDialogs, type MenuAction } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';

interface OrganisationActionsProps {
  organisation: OrganisationDetail;
}

/** The header's Share button and menu. */
export function OrganisationActions({
  organisation: { id, name, townName, management },
}: OrganisationActionsProps) {
  const navigation = useNavigation();
  const { share } = useServices();
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const buildReportAction = useReportAction();
  const [deleteOrganisation] = useDeleteOrganisationMutation();

  function shareProfile(): Promise<void> {
    return share.shareLink({
      title: name,
      message: `Follow ${name} in ${townName} on Pacefolk.`,
      url: `${LINK_PREFIX}organisations/${id}`,
    });
  }

  async function confirmDeletion(): Promise<void> {
    const subscriptionWarning =
      management?.subscriptionStatus === 'active'
        ? ' Its subscription is lost too, and its buyer has to cancel it in their app store.'
        : '';
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `Its upcoming races and events are cancelled, and everyone going is told.${subscriptionWarning} This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await awaitWithFeedback(
        deleteOrganisation({ organisationId: id }),
        'Organisation deleted',
      ))
    ) {
      navigation.goBack();
    }
  }

  const deleteAction: MenuAction = {
    label: 'Delete organisation',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share profile"
        onPress={shareProfile}
      />
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        onPress={() =>
          showMenu(name, [
            management ? deleteAction : buildReportAction('organisation', id),
          ])
        }
      />
    </>
  );
}
