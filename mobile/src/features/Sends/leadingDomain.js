// Fewer rows than this make no pattern.
const MIN_ROWS = 5;

/** Only there is a leading domain a clue: most good mail goes to one large provider anyway. */
export const listsTrouble = ({ status, search }) => !search && status !== 'all' && status !== 'delivered';

/** @returns {{ domain: string, count: number, total: number } | null} where more than half of the sends went */
export function leadingDomain(sends) {
  if (sends.length < MIN_ROWS) return null;
  const counts = new Map();
  for (const { to } of sends) {
    const domain = to.split('@').at(-1).toLowerCase();
    counts.set(domain, (counts.get(domain) ?? 0) + 1);
  }
  const [domain, count] = [...counts].find(([, share]) => share > sends.length / 2) ?? [];
  return domain ? { domain, count, total: sends.length } : null;
}
