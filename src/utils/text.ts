/** Returns "1 place" or "3 places". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the upper-case initials of the first and last word, at most maxLength of them. */
export function getInitials(name: string, maxLength = 2): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  const outerInitials =
    initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return outerInitials.slice(0, maxLength).join('').toUpperCase();
}
