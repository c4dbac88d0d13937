import { useNavigation } from '@react-navigation/native';
import type { ClassifiedAdDetail } from '../../api/generated';
import { useReportAction } from '../../hooks/useReportAction';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';
import { useSellerActions } from './useSellerActions';

interface ClassifiedAdActionProps {
  ad: ClassifiedAdDetail;
}

export function ClassifiedAdMenuButton({ ad }: ClassifiedAdActionProps) {
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const buildReportAction = useReportAction();
  const { editAction, deleteAction } = useSellerActions(ad, navigation.goBack);
  return (
    <IconButton
      icon="dots-horizontal"
      label="Ad options"
      onPress={() =>
        showMenu(
          ad.title,
          ad.isOwn
            ? [editAction, deleteAction]
            : [buildReportAction('classified_ad', ad.id)],
        )
      }
    />
  );
}

/** The seller marks the ad as sold. Anyone else messages the seller, until it is sold. */
export function ClassifiedAdActionBar({ ad }: ClassifiedAdActionProps) {
  const navigation = useNavigation();
  const { soldAction, isSavingSoldState } = useSellerActions(ad);
  if (ad.isOwn) {
    return (
      <BottomBar>
        <Button
          {...soldAction}
          variant={ad.isSold ? 'secondary' : 'primary'}
          isBusy={isSavingSoldState}
        />
      </BottomBar>
    );
  }
  return ad.isSold ? null : (
    <BottomBar>
      <Button
        icon="message-outline"
        label="Message seller"
        onPress={() =>
          navigation.navigate('Thread', {
            userId: ad.seller.id,
            classifiedAdId: ad.id,
          })
        }
      />
    </BottomBar>
  );
}
