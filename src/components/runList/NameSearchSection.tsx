import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';

const COLLAPSED_ITEM_COUNT = 3;

interface NameSearchSectionProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The best matches of one kind, with a button for the rest. Renders nothing without items. */
export function NameSearchSection<Item extends { id: string }>({
  title,
  items,
  renderItem,
}: NameSearchSectionProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - shownItems.length;
  return (
    <View style={layout.stack}>
      <SectionHeader title={title} />
      {shownItems.map(item => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={`Show ${hiddenCount} more`}
          accessibilityLabel={`Show ${hiddenCount} more in ${title}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
