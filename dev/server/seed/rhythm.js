import { HOUR_MS, startOfUtcDay, startOfUtcHour } from '@postlark/contract';
import { chanceFor } from './chance.js';

const BY_UTC_HOUR = [3, 2, 2, 2, 3, 4, 7, 12, 17, 20, 19, 17, 15, 17, 19, 20, 18, 15, 13, 12, 10, 8, 6, 4];
const FROM_SUNDAY = [5, 11, 11, 10, 10, 9, 6];

const wobble = (label, size) => 1 + size * (2 * chanceFor(label)() - 1);

function busyness(name, hour) {
  const usual = BY_UTC_HOUR[hour.getUTCHours()] * FROM_SUNDAY[hour.getUTCDay()];
  return usual * wobble(`${name} day ${+startOfUtcDay(hour)}`, 0.12) * wobble(`${name} hour ${+hour}`, 0.25);
}

function hoursOf({ name, since, through }) {
  const hours = [];
  for (let hour = +startOfUtcHour(since); hour <= through; hour += HOUR_MS) {
    const start = Math.max(hour, since);
    const lengthMs = Math.min(hour + HOUR_MS, +through + 1) - start;
    hours.push({ start, lengthMs, weight: lengthMs * busyness(name, new Date(hour)) });
  }
  return hours;
}

/**
 * Spreads exactly `count` moments over a period, with more by day than by night, and fewer at weekends.
 * @param {{ name: string, count: number, since: Date, through: Date }} batch both ends are included, so the
 *   first instant of a month is a period too
 * @returns {{ label: string, createdAt: Date, chance: () => number }[]} no two have the same label
 */
export function spread(batch) {
  const hours = hoursOf(batch);
  const totalWeight = hours.reduce((sum, { weight }) => sum + weight, 0);
  const moments = [];
  let weightSoFar = 0;
  for (const { start, lengthMs, weight } of hours) {
    weightSoFar += weight;
    const dueSoFar = Math.round((batch.count * weightSoFar) / totalWeight);
    for (let place = 0; moments.length < dueSoFar; place++) {
      const label = `${batch.name} ${start} ${place}`;
      const chance = chanceFor(label);
      moments.push({ label, createdAt: new Date(start + Math.floor(chance() * lengthMs)), chance });
    }
  }
  return moments;
}
