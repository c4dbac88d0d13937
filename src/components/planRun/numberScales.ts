import { parseDecimal, parseMinutesAndSeconds } from '../../utils/numberInput';
import { formatMinutesAndSeconds, type UnitFormat } from '../../utils/units';

/** The text form, the range and the step of a stepper, all in the units that the user sees. */
export interface NumberScale {
  /** Returns NaN for text that is not a number of this kind. */
  parse(text: string): number;
  format(value: number): string;
  minimum: number;
  maximum: number;
  step: number;
  /** The value of the first step on an empty field. */
  initialValue: number;
}

const MIN_PACE_SEC_PER_KM = 120;
const MAX_PACE_SEC_PER_KM = 1800;
const MAX_DISTANCE_M = 500_000;

export const MIN_CAPACITY = 2;

export function createCapacityScale(participantCount: number): NumberScale {
  return {
    parse: text => (/^\d+$/.test(text.trim()) ? Number(text) : NaN),
    format: String,
    minimum: Math.max(MIN_CAPACITY, participantCount),
    maximum: 200,
    step: 1,
    initialValue: 12,
  };
}

export function createEventCapacityScale(
  participantCount: number,
): NumberScale {
  return {
    ...createCapacityScale(participantCount),
    // Large numbers are typed with separators: "1,500" or "1 500".
    parse: text =>
      /^(\d+|\d{1,3}([\s,.]\d{3})+)$/.test(text.trim())
        ? Number(text.replace(/\D/g, ''))
        : NaN,
    maximum: 100_000,
    step: 10,
    initialValue: 100,
  };
}

/** Seconds per kilometre or per mile. */
export function createPaceScale(units: UnitFormat): NumberScale {
  const kmPerUnit = units.metresPerLengthUnit / 1000;
  return {
    parse: text => parseMinutesAndSeconds(text, `/${units.lengthUnit}`),
    format: formatMinutesAndSeconds,
    minimum: Math.round(MIN_PACE_SEC_PER_KM * kmPerUnit),
    maximum: Math.round(MAX_PACE_SEC_PER_KM * kmPerUnit),
    step: 5,
    initialValue: Math.round(6 * kmPerUnit) * 60,
  };
}

/** Kilometres or miles. */
export function createLengthScale(units: UnitFormat): NumberScale {
  return {
    parse: text => parseDecimal(text, units.lengthUnit),
    format: length => String(Number(length.toFixed(2))),
    minimum: 0.1,
    maximum: Math.floor(MAX_DISTANCE_M / units.metresPerLengthUnit),
    step: 0.5,
    initialValue: 5,
  };
}

/** Returns the text of the next multiple of the step in direction, within the range. */
export function stepText(
  scale: NumberScale,
  text: string,
  direction: 1 | -1,
): string {
  const value = scale.parse(text);
  const roundToIndex = direction === 1 ? Math.floor : Math.ceil;
  const nextValue = Number.isNaN(value)
    ? scale.initialValue
    : (roundToIndex(value / scale.step) + direction) * scale.step;
  return scale.format(
    Math.min(Math.max(nextValue, scale.minimum), scale.maximum),
  );
}
