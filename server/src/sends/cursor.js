import { invalidInput } from '../common/api-error.js';

const POSITION = /^(\d{1,14}) ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** A cursor is the sort key of a page's last row, so rows that arrive later can't shift the next page. */
export const cursorAfter = ({ createdAt, id }) =>
  Buffer.from(`${new Date(createdAt).getTime()} ${id}`).toString('base64url');

export function readCursor(cursor) {
  const [, milliseconds, id] = POSITION.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  const position = { createdAt: new Date(Number(milliseconds)), id };
  if (!id || cursorAfter(position) !== cursor) {
    throw invalidInput({ cursor: 'Pass the nextCursor of the page before, unchanged.' });
  }
  return position;
}
