import { useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import {
  useEndPromotionMutation,
  usePromoteEventMutation,
  type EventPromotion,
} from '../../api/generated';
import { formatLongDate, parseWallTime } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { DateField } from '../common/DateField';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { useToast } from '../common/ToastProvider';

function toWallDate(timestamp: string): string {
  return parseWallTime(timestamp).format('YYYY-MM-DD');
}

interface PromotionSheetProps {
  event: EventPromotion;
  onClose: () => void;
}

export function PromotionSheet({ event, onClose }: PromotionSheetProps) {
  const showToast = useToast();
  const [promoteEvent, promotion] = usePromoteEventMutation();
  const [endPromotion, ending] = useEndPromotionMutation();
  const [lastDate, setLastDate] = useState(
    toWallDate(event.promotedUntil ?? event.startsAt),
  );
  const error = promotion.error ?? ending.error;
  const runId = event.id;

  async function closeOnSuccess(
    request: Promise<{ error?: unknown }>,
    successMessage: string,
  ): Promise<void> {
    if (!(await request).error) {
      onClose();
      showToast(successMessage);
    }
  }

  return (
    <Sheet
      isVisible
      title={event.title}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={event.promotedUntil ? 'Save date' : 'Start promotion'}
            isBusy={promotion.isLoading}
            onPress={() =>
              closeOnSuccess(
                promoteEvent({ runId, promotionInput: { lastDate } }),
                'Promotion saved',
              )
            }
          />
          {event.promotedUntil && (
            <Button
              label="Stop promotion"
              variant="secondary"
              isBusy={ending.isLoading}
              onPress={() =>
                closeOnSuccess(endPromotion({ runId }), 'Promotion stopped')
              }
            />
          )}
        </>
      }
    >
      <AppText color="onSurfaceVariant">
        The promotion begins now. It can last until the start on{' '}
        {formatLongDate(event.startsAt)}, as long as your subscription is
        active.
      </AppText>
      <DateField
        label="Promote until"
        value={lastDate}
        onChange={setLastDate}
        minimumDate={new Date()}
        maximumDate={toWallDate(event.startsAt)}
      />
    </Sheet>
  );
}
