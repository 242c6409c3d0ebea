const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;
// With the u flag a whole pair is one character outside this range, so only a stray half matches.
const NUL_OR_LONE_SURROGATE = /[\0\uD800-\uDFFF]/u;

/** Whether the text has a UTF-8 form that PostgreSQL can hold. */
export const isStorableText = (text) => !NUL_OR_LONE_SURROGATE.test(text);

/** Whether the text can stand in a header or a label: storable, with no line break or control character. */
export const isSingleLine = (text) => isStorableText(text) && !CONTROL_CHARACTER.test(text);

/** Length in code points, so that a letter outside the basic plane counts once. */
export const characterCount = (text) => [...text].length;

/**
 * The form in which texts are compared, whatever their letter case or Unicode spelling. The trip
 * through upper case joins ß with ss; the last step joins the two lower-case sigmas.
 */
export const foldCase = (text) =>
  text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFKC').replaceAll('ς', 'σ');
