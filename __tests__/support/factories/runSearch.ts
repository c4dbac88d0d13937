export function buildRunSearchPage(items, overrides = {}) {
  return {
    items,
    nextCursor: null,
    promotedItems: [],
    suggestion: null,
    ...overrides,
  };
}

export function buildNameSearchResult(overrides = {}) {
  return {
    events: [],
    groupRuns: [],
    organisations: [],
    groups: [],
    ...overrides,
  };
}
