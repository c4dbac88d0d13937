import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii } from '../../styles/tokens';

interface ProgressSegmentsProps {
  label: string;
  filledCount: number;
  totalCount: number;
}

export function ProgressSegments({
  label,
  filledCount,
  totalCount,
}: ProgressSegmentsProps) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={layout.tightRow}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainerStrong,
  },
  filled: { backgroundColor: colors.accentForeground },
}));
