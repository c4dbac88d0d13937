import { EmptyView } from '../common/EmptyView';

export function NoMatchingMembers() {
  return (
    <EmptyView
      icon="account-search-outline"
      title="No members found"
      message="Check the spelling, or try a first name only."
    />
  );
}
