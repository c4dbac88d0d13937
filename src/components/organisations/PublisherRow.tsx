import { useNavigation } from '@react-navigation/native';
import { useGetOrganisationQuery } from '../../api/generated';
import { ListRow } from '../common/ListRow';
import { OrganisationLogo } from './OrganisationLogo';

interface PublisherRowProps {
  organisationId: string;
}

/** Names the organisation that a form publishes for, and links to its options if it cannot. */
export function PublisherRow({ organisationId }: PublisherRowProps) {
  const navigation = useNavigation();
  const { data: organisation } = useGetOrganisationQuery(
    { organisationId },
    { refetchOnMountOrArgChange: false },
  );
  if (!organisation) {
    return null;
  }
  const canPublish = organisation.management?.canPublish;
  return (
    <ListRow
      leading={<OrganisationLogo organisation={organisation} />}
      title={organisation.name}
      subtitle={
        canPublish
          ? 'Shown as the host, with you as the contact'
          : 'Needs a subscription or verification to publish'
      }
      onPress={
        canPublish
          ? undefined
          : () => navigation.navigate('PublishingOptions', { organisationId })
      }
    />
  );
}
