import { Image, View } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';

interface ReportedContentProps {
  report: ReportSummary;
}

/** The content as it was at the time of the report. */
export function ReportedContent({
  report: { author, contentTitle, contentText, photos, targetType },
}: ReportedContentProps) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const isRepeatedName =
    targetType === 'user' && contentTitle === author?.displayName;
  return (
    <View style={[layout.stack, styles.content]}>
      <View style={layout.row}>
        {author && <Avatar user={author} size={28} />}
        <AppText variant="label" style={layout.shrink}>
          {author?.displayName ?? 'Former member'}
        </AppText>
      </View>
      {contentTitle !== '' && !isRepeatedName && (
        <AppText variant="itemTitle">{contentTitle}</AppText>
      )}
      {contentText !== '' && <AppText selectable>{contentText}</AppText>}
      {photos.map((photo, index) => (
        <Image
          key={photo.id}
          accessibilityLabel={`Reported photo ${index + 1}`}
          source={{ uri: getMediaUrl(photo.url) }}
          resizeMode="contain"
          style={styles.photo}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  content: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
