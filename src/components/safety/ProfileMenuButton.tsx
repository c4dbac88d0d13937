import type { UserReference } from '../../api/generated';
import { useBlockAction } from '../../hooks/useBlockAction';
import { useReportAction } from '../../hooks/useReportAction';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';

interface ProfileMenuButtonProps {
  user: UserReference;
  onBlocked: () => void;
}

export function ProfileMenuButton({ user, onBlocked }: ProfileMenuButtonProps) {
  const { showMenu } = useDialogs();
  const buildReportAction = useReportAction();
  const buildBlockAction = useBlockAction();
  return (
    <IconButton
      icon="dots-horizontal"
      label="Report or block"
      onPress={() =>
        showMenu(user.displayName, [
          buildReportAction('user', user.id),
          buildBlockAction(user, onBlocked),
        ])
      }
    />
  );
}
