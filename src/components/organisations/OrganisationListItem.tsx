import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { OrganisationSummary } from '../../api/generated';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';
import { OrganisationLogo } from './OrganisationLogo';

interface OrganisationListItemProps {
  organisation: OrganisationSummary;
}

export const OrganisationListItem = memo(function OrganisationListItem({
  organisation,
}: OrganisationListItemProps) {
  const navigation = useNavigation();
  const { formatDistanceAway } = useUnitFormat();
  const { id, kind, name, townName, description, distanceFromOriginM } =
    organisation;
  return (
    <Surface
      onPress={() =>
        navigation.navigate('Organisation', { organisationId: id })
      }
      style={layout.wideRow}
    >
      <OrganisationLogo organisation={organisation} size={56} />
      <View style={layout.fill}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails(
            ORGANISATION_KINDS[kind].label,
            townName,
            distanceFromOriginM > 0 && formatDistanceAway(distanceFromOriginM),
          )}
        </AppText>
        {description ? (
          <AppText variant="secondary" color="onSurface" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" color="onSurfaceVariant" />
    </Surface>
  );
});
