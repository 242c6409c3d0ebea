// A count is never cut short or abbreviated. Where it would not fit, it gets smaller type or a row of its own.

/** The text variants that a figure may use, largest first, with their sizes in points. */
const FIGURE_SIZES = { display: 34, title: 26, heading: 19 };
const DIGIT_EM = 0.67;
const SEPARATOR_EM = 0.3;

function widthOf(count, variant) {
  const digits = String(count).length;
  return (digits * DIGIT_EM + Math.floor((digits - 1) / 3) * SEPARATOR_EM) * FIGURE_SIZES[variant];
}

/**
 * @param {{ width: number, fontScale: number }} window
 * @param {object} row
 * @param {number} row.largest its largest count
 * @param {number} row.columns
 * @param {number} row.spacing all that margins, padding and gaps take from the window's width
 * @param {number} row.labelWidth of its longest label, at the usual text size
 * @param {string[]} row.variants those allowed, largest first
 * @returns {{ stacked: boolean, variant: string }}
 */
export function fitFigures({ width, fontScale }, { largest, columns, spacing, labelWidth, variants }) {
  const room = (width - spacing) / fontScale;
  const largestWithin = (space) => variants.find((variant) => widthOf(largest, variant) <= space);
  const variant = labelWidth <= room / columns && largestWithin(room / columns);
  return { stacked: !variant, variant: variant || (largestWithin(room) ?? variants.at(-1)) };
}
