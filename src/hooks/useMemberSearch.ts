import { useState } from 'react';
import type { GroupMember } from '../api/generated';
import { useGroupMemberPagesInfiniteQuery } from '../api/groupPages';
import type { PaginatedQuery } from '../components/common/PaginatedList';
import { useDebouncedValue } from './useDebouncedValue';

interface MemberSearch {
  searchText: string;
  setSearchText: (text: string) => void;
  query: PaginatedQuery<GroupMember>;
}

/** Returns the group's members whose name matches searchText, or all while it is blank. */
export function useMemberSearch(groupId: string): MemberSearch {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useGroupMemberPagesInfiniteQuery({
    groupId,
    query: debouncedText || undefined,
  });
  return { searchText, setSearchText, query };
}
