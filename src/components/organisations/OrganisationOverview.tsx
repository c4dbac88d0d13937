import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { OrganisationDetail } from '../../api/generated';
import { useServices } from '../../services';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { TextButton } from '../common/TextButton';
import { WebLinkRow } from '../common/WebLinkRow';
import { ActivityBadges } from '../users/ActivityBadges';
import { FollowButton } from '../users/FollowButton';
import { ManagerPanel } from './ManagerPanel';
import { OrganisationBadges } from './OrganisationBadges';
import { OrganisationIdentity } from './OrganisationIdentity';

interface OrganisationOverviewProps {
  organisation: OrganisationDetail;
}

export function OrganisationOverview({
  organisation,
}: OrganisationOverviewProps) {
  const navigation = useNavigation();
  const { maps } = useServices();
  const {
    id: organisationId,
    name,
    description,
    position,
    websiteUrl,
    management,
  } = organisation;
  return (
    <View style={layout.wideStack}>
      <OrganisationIdentity organisation={organisation} isHeading>
        <OrganisationBadges isVerified={organisation.isVerified} />
      </OrganisationIdentity>
      <View style={layout.wideRow}>
        <FollowButton
          target={{ organisationId }}
          name={name}
          isFollowed={organisation.isFollowed}
          style={layout.fill}
        />
        <TextButton
          label={formatCount(organisation.followerCount, 'follower')}
          onPress={() => navigation.navigate('Followers', { organisationId })}
        />
      </View>
      {management && (
        <ManagerPanel organisationId={organisationId} management={management} />
      )}
      <View style={layout.stack}>
        {description ? <AppText selectable>{description}</AppText> : null}
        <ActivityBadges activities={organisation.activities} />
        <View>
          {position && (
            <ListRow
              icon="map-marker-outline"
              title={position.label}
              subtitle={organisation.townName}
              action={
                <TextButton
                  label="Directions"
                  onPress={() => maps.openDirections(position, name)}
                />
              }
            />
          )}
          {websiteUrl && (
            <WebLinkRow
              icon="web"
              title="Website"
              actionLabel="Visit"
              url={websiteUrl}
            />
          )}
        </View>
      </View>
    </View>
  );
}
