import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

/** Reads pages and sends their forms as a browser does. Each call gives `{ status, headers, html }`. */
export function pageVisitor(baseUrl, headers) {
  async function visit(path, init) {
    const response = await fetch(new URL(path, baseUrl), { headers, ...init });
    assert.match(response.headers.get('Content-Type'), /^text\/html/);
    return { status: response.status, headers: response.headers, html: await response.text() };
  }
  return {
    open: (path) => visit(path),
    send: (path, fields) => visit(path, { method: 'POST', body: new URLSearchParams(fields) }),
  };
}

/** Waits until `count` single-use links have been mailed to an address, and gives the last of them. */
export function mailedLink(world, email, count = 1) {
  return eventually(async () => {
    const links = (await world.mailTo(email)).flatMap(({ text }) => text.match(/^http\S+token=\S+$/m) ?? []);
    assert.equal(links.length, count);
    return links.at(-1);
  });
}

/** The tables, in any schema, that have a row with one of these texts in it. */
export async function tablesHolding(world, texts) {
  const tables = await world.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const holding = [];
  for (const { name } of tables) {
    const rows = await world.query(
      `SELECT 1 FROM ${name} AS t, unnest($1::text[]) AS wanted WHERE strpos(t::text, wanted) > 0 LIMIT 1`,
      [texts],
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}
