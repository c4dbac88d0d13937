import {
  useListOwnOrganisationsQuery,
  type OrganisationReference,
} from '../../api/generated';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { Avatar } from '../common/Avatar';
import { useDialogs, type MenuAction } from '../common/DialogProvider';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { OrganisationLogo } from '../organisations/OrganisationLogo';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';

const MAX_PAGE_SIZE = 50;

interface PostAuthorFieldProps {
  /** null posts as the user. */
  value: OrganisationReference | null;
  onChange: (organisation: OrganisationReference | null) => void;
}

/** Shows whom the post is from. A manager can change it to one of their organisations. */
export function PostAuthorField({ value, onChange }: PostAuthorFieldProps) {
  const profile = useOwnProfile();
  const { showMenu } = useDialogs();
  const organisations =
    useListOwnOrganisationsQuery({ limit: MAX_PAGE_SIZE }).data?.items ?? [];
  if (!profile) {
    return null;
  }

  const authorActions: MenuAction[] = [
    {
      label: profile.displayName,
      icon: 'account-outline',
      onPress: () => onChange(null),
    },
    ...organisations.map(organisation => ({
      label: organisation.name,
      icon: ORGANISATION_KINDS[organisation.kind].icon,
      onPress: () => onChange(organisation),
    })),
  ];
  return (
    <ListRow
      leading={
        value ? (
          <OrganisationLogo organisation={value} />
        ) : (
          <Avatar user={profile} size={40} />
        )
      }
      title={value?.name ?? profile.displayName}
      subtitle={value ? 'Shown to its followers' : 'Shown to your followers'}
      action={
        organisations.length > 0 && (
          <TextButton
            label="Post as…"
            onPress={() => showMenu('Post as', authorActions)}
          />
        )
      }
    />
  );
}
