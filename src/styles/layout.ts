import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** Theme-independent layout styles that many components use. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stack: { gap: spacing.sm },
  wideStack: { gap: spacing.lg },
  screenPadding: { paddingHorizontal: spacing.lg },
});
