import { ApiError } from '../common/api-error.js';
import { identityOf } from './mailboxes.js';

/**
 * Who may send as whom. The test sender reaches only the account's verified address, on every plan.
 * Any other sender needs a paid plan, and exactly a domain that this account has verified.
 * @param {import('./email-request.js').EmailRequest} request
 * @param {{ account: object, testSender: string, verifiedDomains: Map<string, string> }} rights
 * @returns {string | null} the id of the domain that signs the mail; null for the test sender
 */
export function authorizeSender({ recipients, message }, { account, testSender, verifiedDomains }) {
  const sender = identityOf(message.from.address);
  const senderDomain = sender.split('@')[1];
  const isPaid = account.plan !== 'free';
  if (sender === testSender && recipients.every((to) => identityOf(to) === account.verifiedAddress))
    return null;
  if (isPaid && verifiedDomains.has(senderDomain)) return verifiedDomains.get(senderDomain);

  const testRule = `from ${testSender} to ${account.verifiedAddress}`;
  if (!isPaid) {
    const rule = `The Free plan sends only ${testRule}. Upgrade to use your own domain and other recipients.`;
    throw new ApiError('plan_required', rule);
  }
  const fault =
    sender === testSender
      ? 'The test sender reaches only your verified address.'
      : `${senderDomain} is not verified for this account.`;
  throw new ApiError(
    'domain_not_verified',
    `${fault} Send from a domain that you have verified, or ${testRule}.`,
  );
}
