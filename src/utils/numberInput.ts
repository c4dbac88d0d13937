// The separator is anything that a keypad offers; "530" is also 5:30.
const PACE_PATTERN = /^(\d{1,2}?)(?:[:.,'’ ]?([0-5]\d))?$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

function removeSuffix(text: string, suffix: string): string {
  const normalizedText = text.trim().toLowerCase();
  return normalizedText.endsWith(suffix)
    ? normalizedText.slice(0, -suffix.length).trim()
    : normalizedText;
}

/** Returns the seconds in "5:30", "5.30", "5,30" or "5", or NaN. text may end in unit. */
export function parseMinutesAndSeconds(text: string, unit: string): number {
  const match = PACE_PATTERN.exec(removeSuffix(text, unit));
  return match ? Number(match[1]) * 60 + Number(match[2] ?? 0) : NaN;
}

/** Returns the number in "8.5" or "8,5", or NaN. text may end in unit. */
export function parseDecimal(text: string, unit: string): number {
  const digits = removeSuffix(text, unit);
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}
