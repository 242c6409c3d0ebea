const SYSTEM_NAME = /mail(er)?[-_. ]?daemon|post[-_. ]?master|\bmail[-_. ]?(delivery|administrator)/i;
const ANSWER_SUBJECT =
  /^\W{0,3}((re|fwd?|aw|wg|tr|sv) ?:|auto(matic|mated)?\W?(reply|respon|:)|out of (the )?office)/i;

const headerOf = (mail, name) => mail.headers.find(({ key }) => key === name)?.value ?? '';

export const namesFailedRecipients = (mail) => headerOf(mail, 'x-failed-recipients') !== '';

/**
 * Whether a mail server wrote the mail, and not a person or their auto-responder. Auto-Submitted
 * (RFC 3834) cannot tell them apart: servers mark their notices with it too.
 *
 * @param {import('postal-mime').Email} mail
 */
export function isFromMailSystem(mail) {
  const { from, subject = '' } = mail;
  if (/^multipart\/report/i.test(headerOf(mail, 'content-type')) || namesFailedRecipients(mail)) return true;
  if (ANSWER_SUBJECT.test(subject)) return false;
  return !from?.address || SYSTEM_NAME.test(`${from.name} ${from.address.split('@')[0]}`);
}
