const MAX_LISTED_OPTION_COUNT = 2;

/** Returns the labels of values as "Road", "Road, Trail" or "Road +2", or "" for none. */
export function formatSelection<Value>(
  options: { value: Value; label: string }[],
  values: Value[] | null | undefined,
): string {
  const labels = options
    .filter(option => values?.includes(option.value))
    .map(option => option.label);
  return labels.length > MAX_LISTED_OPTION_COUNT
    ? `${labels[0]} +${labels.length - 1}`
    : labels.join(', ');
}
