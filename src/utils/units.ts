export type UnitSystem = 'metric' | 'imperial';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

/** A formatted number and its unit, for layouts that style them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

export interface UnitFormat {
  unitSystem: UnitSystem;
  /** "km" or "mi". */
  lengthUnit: string;
  metresPerLengthUnit: number;
  toLength(distanceM: number): Quantity;
  toPace(paceSecPerKm: number): Quantity;
  toElevation(elevationM: number): Quantity;
  /** "8.2 km" */
  formatLength(distanceM: number): string;
  /** "5:45 /km" */
  formatPace(paceSecPerKm: number): string;
  /** "64 m" */
  formatElevation(elevationM: number): string;
  /** "25 km" or "16 mi" */
  formatRadius(radiusKm: number): string;
  /** "<0.1 km away", "1.2 km away" or "14 km away" */
  formatDistanceAway(distanceM: number): string;
}

export function formatMinutesAndSeconds(durationSec: number): string {
  const roundedSec = Math.round(durationSec);
  return `${Math.floor(roundedSec / 60)}:${String(roundedSec % 60).padStart(2, '0')}`;
}

function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

export function createUnitFormat(unitSystem: UnitSystem): UnitFormat {
  const isMetric = unitSystem === 'metric';
  const lengthUnit = isMetric ? 'km' : 'mi';
  const metresPerLengthUnit = isMetric ? 1000 : METRES_PER_MILE;

  const toLength = (distanceM: number): Quantity => ({
    value: (distanceM / metresPerLengthUnit).toFixed(1),
    unit: lengthUnit,
  });
  const toPace = (paceSecPerKm: number): Quantity => ({
    value: formatMinutesAndSeconds((paceSecPerKm * metresPerLengthUnit) / 1000),
    unit: `/${lengthUnit}`,
  });
  const toElevation = (elevationM: number): Quantity => ({
    value: String(
      Math.round(isMetric ? elevationM : elevationM / METRES_PER_FOOT),
    ),
    unit: isMetric ? 'm' : 'ft',
  });

  return {
    unitSystem,
    lengthUnit,
    metresPerLengthUnit,
    toLength,
    toPace,
    toElevation,
    formatLength: distanceM => formatQuantity(toLength(distanceM)),
    formatPace: paceSecPerKm => formatQuantity(toPace(paceSecPerKm)),
    formatElevation: elevationM => formatQuantity(toElevation(elevationM)),
    formatRadius: radiusKm =>
      `${Math.round((radiusKm * 1000) / metresPerLengthUnit)} ${lengthUnit}`,
    formatDistanceAway(distanceM) {
      const length = distanceM / metresPerLengthUnit;
      const value =
        length < 0.05 ? '<0.1' : length.toFixed(length < 9.95 ? 1 : 0);
      return `${value} ${lengthUnit} away`;
    },
  };
}
