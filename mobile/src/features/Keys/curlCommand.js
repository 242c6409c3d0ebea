// Nothing is special inside single quotes, so an apostrophe has to step outside them.
const shellQuote = (text) => `'${text.replaceAll("'", "'\\''")}'`;

/**
 * A shell command that sends the one mail that every plan may send. It reads the key from `$API_KEY`,
 * and does without `--json`, which curl has only had since 7.82.
 */
export function curlCommand(baseUrl, { testSender, verifiedAddress }) {
  const mail = { from: testSender, to: verifiedAddress, subject: 'Hello from Postlark', text: 'It works.' };
  return [
    `curl ${shellQuote(`${baseUrl}/emails`)}`,
    '-H "Authorization: Bearer $API_KEY"',
    "-H 'Content-Type: application/json'",
    `-d ${shellQuote(JSON.stringify(mail, null, 2))}`,
  ].join(' \\\n');
}
