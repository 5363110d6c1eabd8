import type {Position} from '../../../domain/units';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Along the Earth's surface, by the haversine formula. */
export function kilometresBetween(from: Position, to: Position): number {
    const northward = haversine(to.latitude - from.latitude);
    const eastward = haversine(to.longitude - from.longitude) * cosine(from.latitude) * cosine(to.latitude);
    // For opposite ends of the Earth, rounding can take the sum just past 1.
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(northward + eastward, 1)));
}

function cosine(degrees: number): number {
    return Math.cos(degrees * RADIANS_PER_DEGREE);
}

function haversine(degrees: number): number {
    return (1 - cosine(degrees)) / 2;
}
