/** Splits a report's part, or a mail, at its blank lines. */
export const blocksOf = (text) =>
  text
    .replaceAll('\r', '')
    .trim()
    .split(/\n[ \t]*\n/);

/** @returns {string} the unfolded value of a block's header-style field, or '' */
export function fieldOf(block, name) {
  const field = new RegExp(String.raw`^${name}[ \t]*:(.*(?:\n[ \t].*)*)`, 'im').exec(block);
  return field?.[1].replace(/\s+/g, ' ').trim() ?? '';
}

/** @returns {string} the field's first word in lower case, without the comment that may follow it */
export const keywordOf = (block, name) => /^[\w-]*/.exec(fieldOf(block, name))[0].toLowerCase();
