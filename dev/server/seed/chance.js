// Chance that depends only on a label, so that each start plans the same past and has little to rewrite.
import { hash } from 'node:crypto';

/** @returns {() => number} gives up to 16 numbers, each from 0 up to 1 */
export function chanceFor(label) {
  const bytes = hash('sha512', label, 'buffer');
  let drawn = 0;
  return () => bytes.readUInt32BE(4 * drawn++) / 2 ** 32;
}

export const pick = (choices, chance) => choices[Math.floor(chance() * choices.length)];

/** A list for `pick`, from pairs of a whole-number weight and a choice. */
export const weighted = (pairs) => pairs.flatMap(([weight, choice]) => Array(weight).fill(choice));

/** An id in the form of a version 4 UUID. */
export const idFor = (label) =>
  hash('sha256', label).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
