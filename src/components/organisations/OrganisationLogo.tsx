import { Image, StyleSheet, View } from 'react-native';
import type { OrganisationReference } from '../../api/generated';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useTint } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { IconTile } from '../common/IconTile';

interface OrganisationLogoProps {
  organisation: OrganisationReference;
  size?: number;
}

/** The logo over the tinted icon of the organisation's kind. */
export function OrganisationLogo({
  organisation: { id, kind, logo },
  size = 40,
}: OrganisationLogoProps) {
  const tint = useTint(id);
  const getMediaUrl = useMediaUrl();
  return (
    <View aria-hidden style={styles.logo}>
      <IconTile icon={ORGANISATION_KINDS[kind].icon} size={size} tint={tint} />
      {logo && (
        <Image
          source={{ uri: getMediaUrl(logo.thumbnailUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: radii.input, overflow: 'hidden' },
});
