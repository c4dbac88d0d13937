import { View } from 'react-native';
import { useOwnOrganisationPagesInfiniteQuery } from '../../api/organisationPages';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Surface } from '../../components/common/Surface';
import { OrganisationBadges } from '../../components/organisations/OrganisationBadges';
import { OrganisationIdentity } from '../../components/organisations/OrganisationIdentity';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

export function MyOrganisationsScreen({
  navigation,
}: ScreenProps<'MyOrganisations'>) {
  const query = useOwnOrganisationPagesInfiniteQuery();
  const openForm = () => navigation.navigate('CreateOrganisation');
  return (
    <Screen>
      <ScreenHeader title="My organisations">
        <IconButton icon="plus" label="New organisation" onPress={openForm} />
      </ScreenHeader>
      <PaginatedList
        query={query}
        renderItem={organisation => (
          <Surface
            style={layout.row}
            onPress={() =>
              navigation.navigate('Organisation', {
                organisationId: organisation.id,
              })
            }
          >
            <View style={layout.fill}>
              <OrganisationIdentity organisation={organisation}>
                <OrganisationBadges
                  isVerified={organisation.isVerified}
                  subscriptionStatus={organisation.subscriptionStatus}
                />
              </OrganisationIdentity>
            </View>
            <Icon name="chevron-right" color="onSurfaceVariant" />
          </Surface>
        )}
        emptyView={
          <EmptyView
            icon="shield-star-outline"
            title="No organisations yet"
            message="Give your club, coaching, shop or association a free profile, so that runners nearby can find and follow you."
          >
            <Button label="Create a profile" onPress={openForm} />
          </EmptyView>
        }
      />
    </Screen>
  );
}
