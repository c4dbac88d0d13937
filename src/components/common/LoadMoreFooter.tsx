import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { TextButton } from './TextButton';

interface PageableQuery {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Loads the next page when the list is scrolled to its end. After a failure the user retries. */
export function loadNextPage(query: PageableQuery): void {
  if (query.hasNextPage && !query.isFetching && query.error === undefined) {
    query.fetchNextPage();
  }
}

interface LoadMoreFooterProps {
  query: PageableQuery;
  label?: string;
}

export function LoadMoreFooter({
  query,
  label = 'Show more',
}: LoadMoreFooterProps) {
  const { colors } = useAppTheme();
  if (query.currentData === undefined || !query.hasNextPage) {
    return null;
  }
  return query.isFetching ? (
    <ActivityIndicator
      aria-label="Loading more"
      color={colors.accentForeground}
      style={styles.spinner}
    />
  ) : (
    <TextButton
      label={query.error === undefined ? label : 'Try again'}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.md } });
