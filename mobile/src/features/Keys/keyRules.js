import { foldCase } from '@postlark/contract';
import { compareDesc } from 'date-fns/compareDesc';

export const isActive = (key) => key.revokedAt === null;

export const isSameName = (one, other) => foldCase(one) === foldCase(other);

export const isNameTaken = (name, keys) => keys.some((key) => isActive(key) && isSameName(key.name, name));

/** The one refusal of a new key that blames none of its fields. */
export const isKeyLimitError = ({ name, fields }) =>
  name === 'validation_error' && Object.keys(fields).length === 0;

export function isLastFullAccessKey({ id }, keys) {
  const fullAccess = keys.filter((key) => isActive(key) && key.permission === 'full');
  return fullAccess.length === 1 && fullAccess[0].id === id;
}

const inListOrder = (a, b) =>
  isActive(b) - isActive(a) || compareDesc(a.revokedAt ?? a.createdAt, b.revokedAt ?? b.createdAt);

/** The list with a new or changed key where the server would put it. */
export const withKey = (keys, key) => [key, ...keys.filter(({ id }) => id !== key.id)].sort(inListOrder);
