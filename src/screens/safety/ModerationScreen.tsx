import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import {
  ReportQueue,
  VerificationQueue,
  type QueueName,
} from '../../components/safety/moderationQueues';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

const QUEUE_OPTIONS: { value: QueueName; label: string }[] = [
  { value: 'reports', label: 'Reports' },
  { value: 'verifications', label: 'Associations' },
];

export function ModerationScreen({
  navigation,
  route,
}: ScreenProps<'Moderation'>) {
  const isDecided = route.params?.isDecided ?? false;
  const [queueName, setQueueName] = useState(
    route.params?.queueName ?? 'reports',
  );
  return (
    <Screen>
      <ScreenHeader title={isDecided ? 'Past decisions' : 'Moderation'}>
        {!isDecided && (
          <IconButton
            icon="history"
            label="Past decisions"
            onPress={() =>
              navigation.push('Moderation', { isDecided: true, queueName })
            }
          />
        )}
      </ScreenHeader>
      <View style={[layout.screenPadding, styles.queueSelector]}>
        <SegmentedControl
          label="Queue"
          options={QUEUE_OPTIONS}
          value={queueName}
          onChange={setQueueName}
        />
      </View>
      {queueName === 'reports' ? (
        <ReportQueue isDecided={isDecided} />
      ) : (
        <VerificationQueue isDecided={isDecided} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queueSelector: { paddingBottom: spacing.md },
});
