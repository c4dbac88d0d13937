import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import {
  REPORT_DECISIONS,
  REPORT_REASONS,
  REPORT_TARGETS,
} from '../../config/reports';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { Surface } from '../common/Surface';
import { DecisionRecord } from './DecisionRecord';
import { ReportedContent } from './ReportedContent';
import { useReportDecision } from './useReportDecision';

interface ReportListItemProps {
  report: ReportSummary;
}

export function ReportListItem({ report }: ReportListItemProps) {
  const target = REPORT_TARGETS[report.targetType];
  return (
    <Surface style={styles.item}>
      <View style={layout.wideRow}>
        <IconTile icon={target.icon} />
        <View style={layout.fill}>
          <AppText variant="itemTitle" role="heading">
            {REPORT_REASONS[report.reason].label}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(target.label, formatElapsedTime(report.createdAt))}
          </AppText>
        </View>
      </View>
      <ReportedContent report={report} />
      <View>
        <AppText variant="secondary">
          Reported by {report.reporter?.displayName ?? 'a former member'}
        </AppText>
        {report.details !== '' && <AppText>{report.details}</AppText>}
      </View>
      {report.decision && report.decidedAt ? (
        <DecisionRecord
          {...REPORT_DECISIONS[report.decision]}
          decidedBy={report.decidedBy}
          decidedAt={report.decidedAt}
        />
      ) : (
        // The list recycles rows. The key resets the decision sent for the previous report.
        <DecisionButtons key={report.id} report={report} />
      )}
    </Surface>
  );
}

function DecisionButtons({ report }: ReportListItemProps) {
  const { sentDecision, dismissReport, openActionMenu } =
    useReportDecision(report);
  const isDismissing = sentDecision === 'dismiss';
  const isRemoving = sentDecision !== undefined && !isDismissing;
  return (
    <View style={layout.row}>
      <Button
        isCompact
        variant="secondary"
        label="Dismiss"
        isBusy={isDismissing}
        isDisabled={isRemoving}
        onPress={dismissReport}
        style={styles.button}
      />
      <Button
        isCompact
        label="Take action"
        isBusy={isRemoving}
        isDisabled={isDismissing}
        onPress={openActionMenu}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
