import type { ReportTargetType } from '../../api/generated';
import { useReportAction } from '../../hooks/useReportAction';
import { useDialogs } from '../common/DialogProvider';
import { IconButton } from '../common/IconButton';

interface ReportMenuButtonProps {
  name: string;
  targetType: ReportTargetType;
  targetId: string;
}

/** The menu of content on which the viewer has no action but to report it. */
export function ReportMenuButton({
  name,
  targetType,
  targetId,
}: ReportMenuButtonProps) {
  const { showMenu } = useDialogs();
  const buildReportAction = useReportAction();
  return (
    <IconButton
      icon="dots-horizontal"
      label={`Options for ${name}`}
      onPress={() => showMenu(name, [buildReportAction(targetType, targetId)])}
    />
  );
}
