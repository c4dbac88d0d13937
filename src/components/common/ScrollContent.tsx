import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/tokens';
import { FieldScrollView, type FieldScrollViewProps } from './FieldScrollView';

/** The padded, scrolling body of a form or a detail screen. */
export function ScrollContent(props: FieldScrollViewProps) {
  const insets = useSafeAreaInsets();
  return (
    <FieldScrollView
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.lg,
  },
});
