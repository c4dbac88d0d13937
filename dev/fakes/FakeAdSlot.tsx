import { View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import type { IconName } from '../../src/components/common/Icon';
import { IconTile } from '../../src/components/common/IconTile';
import type { AdSlotProps } from '../../src/services/ads';
import { layout } from '../../src/styles/layout';

const SAMPLE_ADS: { icon: IconName; headline: string; body: string }[] = [
  {
    icon: 'shoe-sneaker',
    headline: 'Grip for wet rock',
    body: 'The new Myrspov shoe, made for Nordic autumns.',
  },
  {
    icon: 'flashlight',
    headline: 'See every root',
    body: 'Nattlo head torches last a whole winter night.',
  },
  {
    icon: 'coffee-outline',
    headline: 'You’ve earned a bun',
    body: 'Varvet Bakery opens at six, muddy shoes welcome.',
  },
];

/** Draws ads for invented brands. */
export function FakeAdSlot({ slotIndex }: AdSlotProps) {
  const { icon, headline, body } = SAMPLE_ADS[slotIndex % SAMPLE_ADS.length];
  return (
    <View style={layout.wideRow}>
      <IconTile icon={icon} size={52} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">{headline}</AppText>
        <AppText variant="secondary">{body}</AppText>
      </View>
    </View>
  );
}
