import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { OrganisationLogo } from '../organisations/OrganisationLogo';
import { UserRow } from '../users/UserRow';
import { getRunNoun } from './runText';

interface RunAboutProps {
  run: RunDetail;
}

/** The description, the organiser and the host. */
export function RunAbout({ run }: RunAboutProps) {
  const { description, organiser, group, hostOrganisation } = run;
  const navigation = useNavigation();
  if (!description && !organiser && !group && !hostOrganisation) {
    return null;
  }
  return (
    <View style={layout.stack}>
      <SectionHeader title={`About this ${getRunNoun(run)}`} />
      {description ? <AppText selectable>{description}</AppText> : null}
      <View>
        {hostOrganisation && (
          <ListRow
            leading={<OrganisationLogo organisation={hostOrganisation} />}
            title={hostOrganisation.name}
            subtitle={`Hosts this ${getRunNoun(run)}`}
            onPress={() =>
              navigation.navigate('Organisation', {
                organisationId: hostOrganisation.id,
              })
            }
          />
        )}
        {organiser && (
          <UserRow
            user={organiser}
            detail={hostOrganisation ? 'Contact' : 'Organiser'}
          />
        )}
        {group && (
          <ListRow
            icon="account-group-outline"
            title={group.name}
            subtitle="Hosts this run"
            onPress={() => navigation.navigate('Group', { groupId: group.id })}
          />
        )}
      </View>
    </View>
  );
}
