import { StyleSheet, View } from 'react-native';
import {
  itemRemoved,
  itemRetried,
  type QueuedItem,
} from '../../offline/sendQueueSlice';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { useDialogs } from '../common/DialogProvider';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';

interface QueuedItemStatusProps {
  item: QueuedItem;
  align?: 'right';
}

/** "Pending", or why the server refused the item, with Retry and Delete. */
export function QueuedItemStatus({ item, align }: QueuedItemStatusProps) {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete this ${item.kind}?`,
      message: 'It wasn’t sent, so nobody has seen it.',
      confirmLabel: `Delete ${item.kind}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(itemRemoved(item.clientId));
    }
  }

  if (item.refusal === null) {
    return (
      <View style={layout.tightRow}>
        <Icon name="clock-outline" size={14} color="onSurfaceVariant" />
        <AppText variant="secondary">Pending</AppText>
      </View>
    );
  }
  return (
    <View style={align && styles.rightAligned}>
      <AppText role="alert" variant="secondary" color="error" align={align}>
        Not sent. {item.refusal}
      </AppText>
      <View style={styles.actions}>
        <TextButton label="Delete" color="error" onPress={handleDeletePress} />
        <TextButton label="Retry" onPress={() => dispatch(itemRetried(item))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rightAligned: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', gap: spacing.lg },
});
