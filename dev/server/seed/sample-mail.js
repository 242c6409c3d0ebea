// Each `…Mail` function takes a source of chance, and gives `{ mailbox, keyName, recipient, subject }`.
import { pick, weighted } from './chance.js';

const ROLES = [
  ...['accounts', 'admin', 'billing', 'bookings', 'buyer', 'design', 'editor', 'finance', 'front.desk'],
  ...['hello', 'info', 'it', 'legal', 'office', 'ops', 'orders', 'purchasing', 'sales', 'studio', 'team'],
];
const HOSTS = weighted([
  [6, 'example.com'],
  [5, 'example.org'],
  [4, 'example.net'],
  [2, 'mail.example.com'],
  [2, 'eu.example.org'],
  [1, 'campus.example.net'],
]);
const LONG_ADDRESS = 'accounts-payable+northern-region-invoices@shared-services.head-office.example.org';

const number = (digits, chance) => Math.floor((1 + 9 * chance()) * 10 ** (digits - 1));

function address(chance, host = pick(HOSTS, chance)) {
  const suffix = pick(['', '', number(2, chance), number(3, chance), '+shop'], chance);
  return `${pick(ROLES, chance)}${suffix}@${host}`;
}

/** Each run of N in a subject becomes a number of that length. */
const mailOf = (kinds, recipientFor) => (chance) => {
  const kind = pick(kinds, chance);
  const subject = kind.subject.replace(/N{2,}/g, ({ length }) => number(length, chance));
  return { ...kind, subject, recipient: recipientFor(chance) };
};

const from = (mailbox, keyName, subjects) =>
  weighted(subjects).map((subject) => ({ mailbox, keyName, subject }));

export const shopMail = mailOf(
  [
    ...from('orders', 'production', [
      [20, 'Order #NNNNN is confirmed'],
      [14, 'Order #NNNNN has shipped'],
      [4, '📦 Your parcel arrives today'],
      [3, 'Votre commande n° NNNNN a été expédiée'],
      [2, 'تم شحن طلبك رقم NNNNN'],
      [1, 'ההזמנה שלך NNNNN אושרה'],
      [1, 'ご注文 NNNNN を発送しました'],
      [
        2,
        'Part of order #NNNNN is delayed: two items will follow in a separate parcel at no extra cost, and you can still change the delivery address until they leave our warehouse',
      ],
    ]),
    ...from('security', 'production', [
      [12, 'Reset your password'],
      [9, 'Confirm your email address'],
      [6, 'New sign-in to your account'],
      [3, 'Welcome aboard 🎉'],
    ]),
    ...from('billing', 'billing-worker', [
      [15, 'Your receipt #NNNN-NNNN'],
      [4, 'Invoice INV-NNNNN is ready'],
      [2, 'Your refund of €NN.NN is on its way'],
      [2, 'We couldn’t charge your card'],
    ]),
  ],
  (chance) => (chance() < 0.01 ? LONG_ADDRESS : address(chance)),
);

/** Mostly to one company, as when its out-of-date staff list has been imported. */
export const invitationMail = mailOf(
  from('team', 'production', [[1, 'You’re invited to your company’s purchasing account']]),
  (chance) => (chance() < 0.9 ? address(chance, 'corp.example.net') : address(chance)),
);

export const bookingMail = mailOf(
  from('desk', 'production', [
    [5, 'Booking NNNNNN is confirmed'],
    [4, 'Reminder: your appointment is tomorrow'],
    [1, 'Booking NNNNNN was cancelled'],
  ]),
  address,
);

export const buildMail = mailOf(
  from('notify', 'production', [
    [6, '✅ Build #NNNN passed'],
    [2, '❌ Build #NNNN failed'],
    [4, 'Your review is requested on change NNN'],
    [1, 'Your access token expires in 7 days'],
  ]),
  address,
);

export const testMailTo = (recipient) =>
  mailOf(
    from('test', 'first-try', [
      [1, 'Hello from Postlark'],
      [1, 'Testing the receipt template'],
      [1, 'Reset your password'],
    ]),
    () => recipient,
  );
