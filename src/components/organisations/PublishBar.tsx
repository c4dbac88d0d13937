import { useNavigation } from '@react-navigation/native';
import { useGetOrganisationQuery } from '../../api/generated';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { getVisibleData } from '../common/QueryView';

interface PublishBarProps {
  organisationId: string;
}

/** A manager's primary action. Without the right to publish, it leads to the ways to get it. */
export function PublishBar({ organisationId }: PublishBarProps) {
  const navigation = useNavigation();
  const query = useGetOrganisationQuery(
    { organisationId },
    { refetchOnMountOrArgChange: false },
  );
  const management = getVisibleData(query)?.management;
  if (!management) {
    return null;
  }
  return (
    <BottomBar>
      <Button
        label="New race or event"
        icon="plus"
        onPress={() =>
          management.canPublish
            ? navigation.navigate('PlanRun', { organisationId })
            : navigation.navigate('PublishingOptions', { organisationId })
        }
      />
    </BottomBar>
  );
}
