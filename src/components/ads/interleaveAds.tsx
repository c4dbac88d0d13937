import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { AdBanner } from './AdBanner';

const FIRST_AD_ITEM_INDEX = 3;
const ITEMS_PER_AD = 10;

type RenderItem<Item> = (
  item: Item,
  previousItem: Item | undefined,
  index: number,
) => ReactElement;

/** Wraps a PaginatedList's renderItem: adds an ad after the fourth item, then after every ten. */
export function interleaveAds<Item>(
  renderItem: RenderItem<Item>,
): RenderItem<Item> {
  return (item, previousItem, index) => {
    const slotIndex = (index - FIRST_AD_ITEM_INDEX) / ITEMS_PER_AD;
    return (
      <View style={styles.item}>
        {renderItem(item, previousItem, index)}
        {Number.isInteger(slotIndex) && <AdBanner slotIndex={slotIndex} />}
      </View>
    );
  };
}

const styles = StyleSheet.create({ item: { gap: spacing.md } });
