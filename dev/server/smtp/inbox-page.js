import { once } from 'node:events';
import { createServer } from 'node:http';
import PostalMime from 'postal-mime';

const HOST = '127.0.0.1';
const SHOWN = 50;
const LINK = /(https?:\/\/[^\s<>"']+)/;

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Cache-Control': 'no-store',
};

const escape = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// Splitting by a pattern with a group puts the matches at the odd places.
const withLinks = (text) =>
  text
    .split(LINK)
    .map(escape)
    .map((piece, place) => (place % 2 ? `<a href="${piece}" rel="noreferrer">${piece}</a>` : piece))
    .join('');

async function renderMail({ to, raw }) {
  const { subject = '', from, date = '', text, html = '', headerLines } = await PostalMime.parse(raw);
  return `<article>
    <h2>${escape(subject)}</h2>
    <p>${escape(`From ${from?.address} to ${to}, ${date}`)}</p>
    <pre>${withLinks(text ?? html)}</pre>
    <details>
      <summary>Headers</summary>
      <pre>${escape(headerLines.map(({ line }) => line).join('\n'))}</pre>
    </details>
  </article>`;
}

async function renderInbox(inbox) {
  const mails = await Promise.all(inbox.slice(-SHOWN).reverse().map(renderMail));
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <title>Local inbox</title>
    <style>
      :root { color-scheme: light dark; font-family: system-ui, sans-serif; overflow-wrap: anywhere }
      body { max-width: 48rem; margin: auto; padding: 1rem }
      article { border-top: 1px solid GrayText; padding-bottom: 1rem }
      h2 { font-size: 1.1rem }
      pre { white-space: pre-wrap }
    </style>
    <h1>Local inbox</h1>
    <p>${inbox.length ? `The latest ${mails.length} of ${inbox.length}` : 'No mail yet'}. Reload for new mail.</p>
    ${mails.join('')}`;
}

/**
 * Serves a page on loopback that shows the latest mail of a local SMTP server's inbox.
 *
 * @returns {Promise<{ url: string, close: () => Promise<void> }>}
 */
export async function startInboxPage(inbox, { port = 0 } = {}) {
  const server = createServer((_request, response) =>
    renderInbox(inbox).then(
      (page) => response.writeHead(200, HEADERS).end(page),
      (error) => response.writeHead(500, HEADERS).end(escape(error.message)),
    ),
  ).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
