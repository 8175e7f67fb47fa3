import { randomInt, randomUUID } from 'node:crypto';

import type { Position } from '@sightline/mobile/src/types/position';

const METERS_PER_DEGREE = 111_195;
const PLATE_LETTERS = 'ABCDEFGHJKLMNPRSTUVWXYZ';

export function createUniqueEmail(): string {
  return `rider.${randomUUID().slice(0, 8)}@example.org`;
}

/** Tests share one database. Positions spread over the globe keep their matches and appeals apart. */
export function createUniquePosition(): Position {
  return { lat: randomInt(-600_000, 600_000) / 10_000, lng: randomInt(-1_790_000, 1_790_000) / 10_000 };
}

/** Returns a plate such as `KL-AB 123`. */
export function createUniquePlate(): string {
  const pickLetter = () => PLATE_LETTERS.charAt(randomInt(PLATE_LETTERS.length));
  return `${pickLetter()}${pickLetter()}-${pickLetter()}${pickLetter()} ${randomInt(100, 1000)}`;
}

export function offsetPosition({ lat, lng }: Position, { northM = 0, eastM = 0 }): Position {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lng: lng + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}
