import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EventPromotion } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatShortDate, formatWallTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Surface } from '../common/Surface';
import { PromotionSheet } from './PromotionSheet';

interface PromotionListItemProps {
  event: EventPromotion;
}

export function PromotionListItem({ event }: PromotionListItemProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, startsAt, promotedUntil } = event;
  return (
    <Surface style={layout.stack}>
      <View style={layout.wideRow}>
        <View style={styles.text}>
          <AppText variant="label" color="accentForeground">
            {joinDetails(formatShortDate(startsAt), formatWallTime(startsAt))}
          </AppText>
          <AppText variant="itemTitle">{title}</AppText>
          <AppText variant="secondary">{event.townName}</AppText>
        </View>
        <Button
          isCompact
          label={promotedUntil ? 'Change' : 'Promote'}
          accessibilityLabel={
            promotedUntil ? `Change promotion of ${title}` : `Promote ${title}`
          }
          variant={promotedUntil ? 'secondary' : 'primary'}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      {promotedUntil && (
        <View style={layout.row}>
          <Badge
            tone="warning"
            icon="bullhorn"
            label={`Promoted until ${formatShortDate(promotedUntil)}`}
          />
        </View>
      )}
      {isSheetVisible && (
        <PromotionSheet
          event={event}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: spacing.xs / 2 } });
