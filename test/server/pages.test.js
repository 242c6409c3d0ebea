import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { JobQueue } from '../../server/src/database/job-queue.js';
import { en } from '../../server/src/pages/locales/en.js';
import { fr } from '../../server/src/pages/locales/fr.js';
import { outcome } from '../support/api-caller.js';
import { startReleaseProcess } from '../support/release-process.js';
import { mailedLink, pageVisitor } from '../support/web-pages.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());

const visitor = pageVisitor(world.url);
const speaking = (languages) => pageVisitor(world.url, { 'Accept-Language': languages });

test('the built server serves each page and all that it loads, under a policy that plain HTTP can meet', async (t) => {
  const release = await startReleaseProcess(world.environment);
  t.after(() => release.stop());
  for (const path of ['/signup', '/reset-password', '/delete-account', '/signup/confirm']) {
    const { headers, html } = await pageVisitor(release.url).open(path);
    assert.match(headers.get('Content-Security-Policy'), /^default-src 'none'(;[a-z-]+ '(self|none)')+$/);
    assert.deepEqual(
      [headers.get('Referrer-Policy'), headers.get('Cache-Control')],
      ['no-referrer', 'no-store'],
    );
    assert.doesNotMatch(html, /<script|\/\//);

    const styles = new URL(html.match(/[\w./]+\.css/), release.url + path);
    const font = new URL((await (await fetch(styles)).text()).match(/\w+\.woff2/), styles);
    const logo = new URL(html.match(/[\w./]+\.svg/), release.url + path);
    assert.match(await (await fetch(font)).text(), /^wOF2/);
    assert.match(await (await fetch(logo)).text(), /^<svg/);
  }
  assert.equal(await outcome(world.as().get('/assets/..%2Fpage.js')), '404 not_found');
});

test('a form body on an API route is told to send JSON', async () => {
  const asForm = { 'Content-Type': 'application/x-www-form-urlencoded' };
  for (const path of ['/session', '/emails']) {
    const { status, body } = await world.as().post(path, '{"email":"ops@example.com"}', asForm);
    assert.equal(status, 400);
    assert.match(body.message, /^Send JSON/);
  }
  assert.equal(await outcome(world.as().post('/nowhere', 'a=b', asForm)), '404 not_found');
});

test('pages and mail follow Accept-Language', async () => {
  const wanted = {
    'fr-CA': 'fr',
    'de, fr;q=0.8, en;q=0.5': 'fr',
    'fr;q=0.2, en-GB': 'en',
    ja: 'en',
    ';;': 'en',
  };
  for (const [languages, language] of Object.entries(wanted)) {
    assert.equal((await speaking(languages).open('/signup')).html.match(/lang="(\w+)"/)[1], language);
  }
  assert.match((await speaking('fr').send('/signup', { email: '' })).html, /Saisissez votre adresse/);

  const email = 'equipe@example.com';
  await speaking('fr').send('/signup', { email });
  await mailedLink(world, email);
  const [mail] = await world.mailTo(email);
  assert.equal(mail.subject, 'Confirmez votre adresse pour Postlark');
  assert.match(mail.text, /valable 24\sheures\. Si vous/);
});

test('French has every text that English has', () => {
  const keysOf = (texts) =>
    Object.entries(texts).map(([key, text]) => (typeof text === 'string' ? key : { [key]: keysOf(text) }));
  assert.deepEqual(keysOf(fr), keysOf(en));
});

test('a refused form keeps the address as text, and never the password', async () => {
  const typed = { email: '"><b>$t(tagline)', password: 'typed secret' };
  const { status, html } = await visitor.send('/delete-account', typed);
  assert.equal(status, 400);
  assert.ok(html.includes('value="&quot;&gt;&lt;b&gt;$t(tagline)"'));
  assert.match(html, /Enter an email address such as/);
  assert.ok(!html.includes(typed.password));
});

test('a missing, unreadable or oversized body gets a page', async () => {
  for (const [body, status] of [
    [undefined, 400],
    ['plain text', 400],
    [new Blob(['{'], { type: 'application/json' }), 400],
    [new URLSearchParams({ email: 'a'.repeat(20_000) }), 413],
  ]) {
    const response = await fetch(`${world.url}/signup`, { method: 'POST', body });
    assert.equal(response.status, status);
    assert.match(await response.text(), /<title>Error: /);
  }
});

test('an outage or a fault shows the form again, and says nothing of its cause', async (t) => {
  for (const [cause, status, words] of [
    ['Connection terminated', 503, /unavailable for the moment/],
    ['A bug', 500, /went wrong on our side/],
  ]) {
    t.mock.method(world.app.get(JobQueue), 'add', () => Promise.reject(new Error(cause)), { times: 1 });
    const page = await visitor.send('/signup', { email: 'ops@example.com' });
    assert.equal(page.status, status);
    assert.match(page.html, words);
    assert.ok(page.html.includes('value="ops@example.com"') && !page.html.includes(cause));
  }
});
