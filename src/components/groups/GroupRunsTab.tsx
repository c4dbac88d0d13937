import { useNavigation } from '@react-navigation/native';
import type { GroupDetail } from '../../api/generated';
import { useGroupRunPagesInfiniteQuery } from '../../api/groupPages';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { FloatingButton } from '../common/FloatingButton';
import { Notice } from '../common/Notice';
import { renderRunByDay } from '../runList/renderRunByDay';
import { GroupTabList, type GroupTabProps } from './GroupTabList';

function getEmptyMessage({ viewerStatus, isMuted }: GroupDetail): string {
  if (viewerStatus === 'admin') {
    return 'Plan a run, once or every week, and the members hear about it.';
  }
  return viewerStatus === 'member' && !isMuted
    ? 'We’ll tell you about the next one.'
    : 'New runs appear here.';
}

export function GroupRunsTab({ group, header, refetchGroup }: GroupTabProps) {
  const navigation = useNavigation();
  const query = useGroupRunPagesInfiniteQuery({ groupId: group.id });
  const isAdmin = group.viewerStatus === 'admin';
  const isMember = isAdmin || group.viewerStatus === 'member';
  const hasRuns = Boolean(query.currentData?.pages[0]?.items.length);
  const openPlanRun = () =>
    navigation.navigate('PlanRun', { groupId: group.id });
  return (
    <>
      <GroupTabList
        query={query}
        refetchGroup={refetchGroup}
        renderItem={renderRunByDay}
        emptyView={
          <EmptyView
            icon="calendar-blank-outline"
            title={isMember ? 'No upcoming runs' : 'No public runs coming up'}
            message={getEmptyMessage(group)}
          >
            {isAdmin && (
              <Button icon="plus" label="Plan run" onPress={openPlanRun} />
            )}
          </EmptyView>
        }
      >
        {header}
        {!isMember && (
          <Notice
            icon="lock-outline"
            message="Members see more runs than guests."
          />
        )}
      </GroupTabList>
      {isAdmin && hasRuns && (
        <FloatingButton label="Plan run" onPress={openPlanRun} />
      )}
    </>
  );
}
