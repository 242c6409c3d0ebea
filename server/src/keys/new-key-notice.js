const PERMISSION_NAMES = { full: 'full access', sending: 'sending only' };

/** @returns {import('../mail/notices.service.js').Notice} */
export const newKeyNotice = ({ to, key, madeBy }) => ({
  to,
  subject: `New API key on your Postlark account: ${key.name}`,
  paragraphs: [
    `${madeBy} created an API key on ${key.createdAt.toUTCString()}.`,
    `Name: ${key.name}\nStarts with: ${key.prefix}\nPermission: ${PERMISSION_NAMES[key.permission]}`,
    'If you did not expect this, revoke the key in the Keys tab of the Postlark app, and have that password reset.',
  ],
});
