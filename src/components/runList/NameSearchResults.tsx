import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  useSearchNamesQuery,
  type NameSearchResult,
  type RunSummary,
} from '../../api/generated';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchArea } from '../../hooks/useSearchArea';
import { Button } from '../common/Button';
import { EmptyView } from '../common/EmptyView';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton } from '../common/Skeleton';
import { GroupListItem } from '../groups/GroupListItem';
import { OrganisationListItem } from '../organisations/OrganisationListItem';
import { NameSearchSection } from './NameSearchSection';
import { RunListItem } from './RunListItem';
import { RunListItemSkeleton } from './RunListItemSkeleton';

function renderRun(run: RunSummary): ReactElement {
  return <RunListItem run={run} hasDate />;
}

function isEmptyResult(result: NameSearchResult): boolean {
  return Object.values(result).every(items => items.length === 0);
}

interface NameSearchResultsProps {
  text: string;
  onClear: () => void;
}

/** The sections of the name search. Each field of NameSearchResult has one. */
export function NameSearchResults({ text, onClear }: NameSearchResultsProps) {
  const { townId, isAroundMe } = useSearchArea().params;
  const searchedText = useDebouncedValue(text);
  // Each text has its own cache entry, so a late response cannot replace a newer one.
  const query = useSearchNamesQuery({
    query: searchedText,
    townId,
    isAroundMe,
  });
  // The previous matches stay while the next text loads, instead of a flashing skeleton.
  const previousResult =
    query.isFetching && query.data && !isEmptyResult(query.data)
      ? query.data
      : undefined;

  return (
    <QueryView
      query={{ ...query, currentData: query.currentData ?? previousResult }}
      skeleton={
        <Skeleton>
          <RunListItemSkeleton />
          <RunListItemSkeleton />
          <RunListItemSkeleton />
        </Skeleton>
      }
    >
      {result =>
        isEmptyResult(result) ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          >
            <EmptyView
              icon="magnify"
              title={`Nothing called “${searchedText}”`}
              message="We looked everywhere, not only in your area. Try a shorter name or another spelling."
            >
              <Button
                label="Browse runs"
                variant="secondary"
                onPress={onClear}
              />
            </EmptyView>
          </ScrollView>
        ) : (
          <ScrollContent keyboardDismissMode="on-drag">
            <NameSearchSection
              title="Races and events"
              items={result.events}
              renderItem={renderRun}
            />
            <NameSearchSection
              title="Clubs and organisations"
              items={result.organisations}
              renderItem={organisation => (
                <OrganisationListItem organisation={organisation} />
              )}
            />
            <NameSearchSection
              title="Groups"
              items={result.groups}
              renderItem={group => <GroupListItem group={group} />}
            />
            <NameSearchSection
              title="Group runs"
              items={result.groupRuns}
              renderItem={renderRun}
            />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}
