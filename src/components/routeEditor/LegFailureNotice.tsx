import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { LegFailure } from './routeDraft';

interface LegFailureNoticeProps {
  failure: LegFailure;
  onRetry: () => void;
  onStraighten: () => void;
  onRemove: () => void;
}

export function LegFailureNotice({
  failure: { message, remedy },
  onRetry,
  onStraighten,
  onRemove,
}: LegFailureNoticeProps) {
  return (
    <View style={layout.stack}>
      <Notice tone="error" message={message} />
      <View style={layout.wrappingRow}>
        <Button
          isCompact
          style={styles.button}
          variant="secondary"
          label="Remove"
          accessibilityLabel="Remove point"
          onPress={onRemove}
        />
        {remedy === 'retry' && (
          <Button
            isCompact
            style={styles.button}
            label="Try again"
            onPress={onRetry}
          />
        )}
        {remedy === 'straight' && (
          <Button
            isCompact
            style={styles.button}
            label="Use straight line"
            onPress={onStraighten}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
