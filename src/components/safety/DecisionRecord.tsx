import { View } from 'react-native';
import type { UserReference } from '../../api/generated';
import { layout } from '../../styles/layout';
import type { Tone } from '../../styles/tones';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

interface DecisionRecordProps {
  label: string;
  tone: Tone;
  decidedBy: UserReference | null;
  decidedAt: string;
}

export function DecisionRecord({
  label,
  tone,
  decidedBy,
  decidedAt,
}: DecisionRecordProps) {
  return (
    <View style={layout.wrappingRow}>
      <Badge label={label} tone={tone} icon="gavel" />
      <AppText variant="secondary">
        {joinDetails(
          decidedBy?.displayName ?? 'A former moderator',
          formatElapsedTime(decidedAt),
        )}
      </AppText>
    </View>
  );
}
