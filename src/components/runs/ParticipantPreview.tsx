import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import type { RunDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../common/Avatar';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { formatAvailability, formatParticipantCount } from './runText';

const AVATAR_SIZE = 40;
// The screen padding and the "See all" button.
const RESERVED_WIDTH = 2 * spacing.lg + 56;

interface ParticipantPreviewProps {
  run: RunDetail;
}

export function ParticipantPreview({ run }: ParticipantPreviewProps) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const avatarCount = Math.floor(
    (width - RESERVED_WIDTH) / (AVATAR_SIZE + spacing.sm),
  );

  return (
    <View style={layout.stack}>
      <SectionHeader
        title={formatParticipantCount(run)}
        detail={formatAvailability(run)}
      />
      {run.participantCount > 0 && (
        <View style={layout.wrappingRow}>
          {run.participantPreview.slice(0, avatarCount).map(user => (
            <Avatar key={user.id} user={user} size={AVATAR_SIZE} />
          ))}
          <TextButton
            label="See all"
            accessibilityLabel="See all participants"
            onPress={() =>
              navigation.navigate('Participants', { runId: run.id })
            }
          />
        </View>
      )}
    </View>
  );
}
