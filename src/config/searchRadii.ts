import type { RadiusKm } from '../api/generated';

export const SEARCH_RADII_KM: RadiusKm[] = [5, 10, 25, 50];
export const DEFAULT_RADIUS_KM: RadiusKm = 25;
