import { useNavigation } from '@react-navigation/native';
import type { ReportTargetType } from '../api/generated';
import type { MenuAction } from '../components/common/DialogProvider';
import { REPORT_TARGETS } from '../config/reports';

type BuildReportAction = (
  targetType: ReportTargetType,
  targetId: string,
) => MenuAction;

/** Returns a function that builds the menu action that opens the report form. */
export function useReportAction(): BuildReportAction {
  const navigation = useNavigation();
  return (targetType, targetId) => ({
    label: `Report ${REPORT_TARGETS[targetType].noun}`,
    icon: 'flag-outline',
    onPress: () => navigation.navigate('Report', { targetType, targetId }),
  });
}
