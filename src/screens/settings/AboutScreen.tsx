import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface Credit {
  icon: IconName;
  title: string;
  subtitle: string;
  url: string;
}

const CREDITS: Credit[] = [
  {
    icon: 'map-marker-path',
    title: 'Paths and trails',
    subtitle: '© OpenStreetMap contributors, Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    icon: 'city-variant-outline',
    title: 'Towns and time zones',
    subtitle: 'GeoNames, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    icon: 'terrain',
    title: 'Elevation',
    subtitle: 'NASA Shuttle Radar Topography Mission (SRTM), public domain',
    url: 'https://www.earthdata.nasa.gov/data/instruments/srtm',
  },
  {
    icon: 'format-font',
    title: 'Typeface',
    subtitle:
      'Comfortaa, by the Comfortaa Project Authors, SIL Open Font License 1.1',
    url: 'https://github.com/alexeiva/comfortaa',
  },
];

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollContent>
        <View style={[layout.stack, styles.brand]}>
          <Logo />
          <AppText color="onSurfaceVariant" align="center">
            Group runs, routes and clubs near you, built on open data.
          </AppText>
        </View>
        <SettingsSection title="Credits">
          {CREDITS.map(({ url, ...rowProps }) => (
            <ListRow
              key={url}
              {...rowProps}
              trailing={
                <Icon name="open-in-new" size={18} color="onSurfaceVariant" />
              }
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </SettingsSection>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { padding: spacing.lg } });
