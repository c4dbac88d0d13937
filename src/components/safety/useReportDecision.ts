import {
  useDecideReportMutation,
  type ReportDecision,
  type ReportSummary,
  type ReportTargetType,
} from '../../api/generated';
import { REPORT_DECISIONS, REPORT_TARGETS } from '../../config/reports';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useDialogs } from '../common/DialogProvider';

const REMOVAL_EFFECTS: Partial<Record<ReportTargetType, string>> = {
  user: 'Their bio and photo are erased.',
  organisation: 'The organisation is hidden and its events are cancelled.',
  group: 'The group closes and its upcoming runs are cancelled.',
  run: 'The run is cancelled and hidden, with any weekly repeats.',
};

interface ReportDecisionControls {
  /** The decision that is being sent, or was accepted. */
  sentDecision: ReportDecision | undefined;
  dismissReport: () => void;
  openActionMenu: () => void;
}

export function useReportDecision(
  report: ReportSummary,
): ReportDecisionControls {
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [decideReport, { originalArgs, isError }] = useDecideReportMutation();
  const { author, targetType } = report;
  const { noun } = REPORT_TARGETS[targetType];
  const removedPart = targetType === 'user' ? 'bio and photo' : noun;
  const removalEffect =
    REMOVAL_EFFECTS[targetType] ?? `The ${noun} is hidden from everyone.`;

  async function sendDecision(decision: ReportDecision): Promise<void> {
    await awaitWithFeedback(
      decideReport({ reportId: report.id, reportDecisionInput: { decision } }),
      REPORT_DECISIONS[decision].label,
    );
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove this ${removedPart}?`,
      message: `${removalEffect} This can’t be undone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDecision('remove_content');
    }
  }

  async function confirmSuspension(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Suspend ${name}?`,
      message: `They are signed out, hidden and can’t sign in. They leave their groups and runs, and their own runs are cancelled. ${removalEffect}`,
      confirmLabel: 'Suspend',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDecision('suspend_user');
    }
  }

  return {
    sentDecision: isError
      ? undefined
      : originalArgs?.reportDecisionInput.decision,
    dismissReport: () => sendDecision('dismiss'),
    openActionMenu: () =>
      showMenu('Take action', [
        {
          label: `Remove ${removedPart}`,
          description: removalEffect,
          icon: 'eye-off-outline',
          isDestructive: true,
          onPress: confirmRemoval,
        },
        author && {
          label: `Suspend ${author.displayName}`,
          description: `Also removes the ${removedPart}.`,
          icon: 'account-lock-outline',
          isDestructive: true,
          onPress: () => confirmSuspension(author.displayName),
        },
      ]),
  };
}
