import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OrganisationReference } from '../../api/generated';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { NameHeading } from '../users/NameHeading';
import { OrganisationLogo } from './OrganisationLogo';

// A longer heading goes below the logo, where it has the full width.
const MAX_INLINE_NAME_LENGTH = 36;

interface OrganisationIdentityProps extends PropsWithChildren {
  organisation: OrganisationReference;
  isHeading?: boolean;
}

/** The logo beside the name, kind and town. children go below the town. */
export function OrganisationIdentity({
  organisation,
  isHeading = false,
  children,
}: OrganisationIdentityProps) {
  const { name, kind, townName } = organisation;
  const isStacked = isHeading && name.length > MAX_INLINE_NAME_LENGTH;
  return (
    <View style={isStacked ? styles.stacked : layout.wideRow}>
      <OrganisationLogo
        organisation={organisation}
        size={isHeading ? 76 : 56}
      />
      <View style={[styles.text, !isStacked && layout.fill]}>
        {isHeading ? (
          <NameHeading name={name} />
        ) : (
          <AppText variant="itemTitle">{name}</AppText>
        )}
        <AppText variant="secondary">
          {joinDetails(ORGANISATION_KINDS[kind].label, townName)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-start', gap: spacing.md },
  text: { gap: spacing.xs },
});
