import { Fragment } from 'react';
import {
  generatedApi,
  useGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
  type NotificationKind,
} from '../../api/generated';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import {
  RowSkeleton,
  Skeleton,
  SkeletonBlock,
} from '../../components/common/Skeleton';
import { Surface } from '../../components/common/Surface';
import { SwitchRow } from '../../components/common/SwitchRow';
import { NOTIFICATION_ICONS } from '../../components/notifications/notificationIcons';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles/layout';

interface OptionalKind {
  kind: NotificationKind;
  title: string;
  subtitle: string;
}

const SECTIONS: Record<string, OptionalKind[]> = {
  Runs: [
    {
      kind: 'run_reminder',
      title: 'Reminders',
      subtitle: 'Two hours before, or the evening before an early start',
    },
    {
      kind: 'run_changed',
      title: 'Changes of plan',
      subtitle: 'A new time or meeting point',
    },
    {
      kind: 'run_comment',
      title: 'Comments',
      subtitle: 'On runs you’re part of',
    },
    {
      kind: 'run_joined',
      title: 'New participants',
      subtitle: 'On runs you organise',
    },
  ],
  'Groups and people': [
    {
      kind: 'message_received',
      title: 'Messages',
      subtitle: 'When a runner writes to you',
    },
    {
      kind: 'group_run_planned',
      title: 'New group runs',
      subtitle: 'In groups you haven’t muted',
    },
    {
      kind: 'membership_requested',
      title: 'Requests to join',
      subtitle: 'In groups where you’re an admin',
    },
    {
      kind: 'new_follower',
      title: 'New followers',
      subtitle: 'When a runner follows you',
    },
  ],
};

function SettingsSkeleton() {
  return (
    <Skeleton>
      {Object.entries(SECTIONS).map(([sectionTitle, optionalKinds]) => (
        <Fragment key={sectionTitle}>
          <SkeletonBlock width="35%" height={18} />
          <Surface style={layout.wideStack}>
            {optionalKinds.map(({ kind }) => (
              <RowSkeleton key={kind} />
            ))}
          </Surface>
        </Fragment>
      ))}
    </Skeleton>
  );
}

export function NotificationSettingsScreen() {
  const dispatch = useAppDispatch();
  const query = useGetNotificationPreferencesQuery();
  const [setPreference] = useSetNotificationPreferenceMutation();
  const awaitWithFeedback = useRequestFeedback();

  async function savePreference(
    kind: NotificationKind,
    isEnabled: boolean,
  ): Promise<void> {
    const optimisticUpdate = dispatch(
      generatedApi.util.updateQueryData(
        'getNotificationPreferences',
        undefined,
        ({ disabledKinds }) => ({
          disabledKinds: isEnabled
            ? disabledKinds.filter(disabledKind => disabledKind !== kind)
            : [...disabledKinds, kind],
        }),
      ),
    );
    const request = setPreference({
      kind,
      notificationPreferenceInput: { isEnabled },
    });
    if (!(await awaitWithFeedback(request))) {
      optimisticUpdate.undo();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {({ disabledKinds }) => (
          <ScrollContent>
            {Object.entries(SECTIONS).map(([sectionTitle, optionalKinds]) => (
              <SettingsSection key={sectionTitle} title={sectionTitle}>
                {optionalKinds.map(({ kind, title, subtitle }) => (
                  <SwitchRow
                    key={kind}
                    icon={NOTIFICATION_ICONS[kind].icon}
                    title={title}
                    subtitle={subtitle}
                    value={!disabledKinds.includes(kind)}
                    onChange={isEnabled => savePreference(kind, isEnabled)}
                  />
                ))}
              </SettingsSection>
            ))}
            <Notice message="You always hear about cancellations, a place from the waitlist and decisions about your memberships." />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
