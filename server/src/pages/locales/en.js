import { INPUT_MESSAGES } from '@postlark/contract';
import { NEW_PASSWORD_MESSAGES } from '../../accounts/passwords.js';

const { emailRequired, emailInvalid, passwordRequired } = INPUT_MESSAGES;

export const en = {
  tagline: 'Your transactional email, at a glance',
  errorTitle: 'Error: {{title}}',
  email: 'Email',
  password: 'Password',
  passwordHint: '8 characters or more.',
  sendLink: 'Email me a link',
  forgotPassword: 'Forgot password?',
  openApp: 'Open the app',
  signInAs: 'Sign in to the Postlark app as',
  lifetime_one: 'The link works once, for {{count}} hour.',
  lifetime_other: 'The link works once, for {{count}} hours.',
  linkSent: {
    title: 'Check your email',
    help: 'Nothing after a few minutes? Look in your spam folder.',
    again: 'Use another address',
  },
  deadLink: {
    title: 'This link no longer works',
    text: 'It has expired, has been used, or was not copied whole. If you have just chosen a password, sign in with it in the app.',
    again: 'Get a new link',
  },
  signup: {
    title: 'Create your account',
    intro: 'It’s free and needs no card. We’ll email you a link to confirm your address.',
    sent: 'We’re sending the next step to',
    choose: 'Choose a password',
    chooseIntro: 'One last step to create the account for',
    submit: 'Create account',
    done: 'Your account is ready',
  },
  'reset-password': {
    title: 'Reset your password',
    intro: 'We’ll email you a link to choose a new one.',
    sent: 'If this address has an account, a link is on its way to',
    choose: 'Choose a new password',
    chooseIntro: 'Saving it signs out every device of',
    submit: 'Save password',
    done: 'Password changed',
  },
  'delete-account': {
    title: 'Delete your account',
    intro:
      'This removes the account with its members, keys, domains and sends, and drops any mail still queued. It cannot be undone, and only the owner can do it.',
    subscription:
      'Deleting an account does not end its subscription. If you bought a plan, cancel it in the App Store or Google Play, or the store will keep charging you.',
    submit: 'Delete account',
    done: 'Account deleted',
    doneText: 'Everyone is signed out, and the account’s keys no longer work. Thank you for using Postlark.',
  },
  input: { emailRequired, emailInvalid, passwordRequired, ...NEW_PASSWORD_MESSAGES },
  refusal: {
    title: 'That didn’t work',
    again: 'Try again',
    validation_error: 'The form could not be read.',
    payload_too_large: 'The form holds too much text.',
    invalid_credentials: 'Wrong email or password.',
    forbidden: 'Only the account’s owner can delete it, and you are a member.',
    account_locked: 'Account locked after too many tries. Wait {{count}} min, or reset your password.',
    rate_limit_exceeded: 'Too many requests. Try again in {{count}} min.',
    unavailable: 'Postlark is unavailable for the moment. Try again shortly.',
    internal_error: 'Something went wrong on our side. Try again shortly.',
  },
  mail: {
    signup: {
      subject: 'Confirm your address for Postlark',
      opening: 'Open this link to choose a password and create your free Postlark account:',
      closing:
        '$t(lifetime, {"count": {{count}} }) If you did not ask for it, ignore this email: no account is created.',
    },
    'reset-password': {
      subject: 'Reset your Postlark password',
      opening: 'Open this link to choose a new Postlark password:',
      closing:
        '$t(lifetime, {"count": {{count}} }) If you did not ask for it, ignore this email: your password stays as it is.',
    },
    existing: {
      subject: 'You already have a Postlark account',
      opening:
        'Someone asked to create a Postlark account for this address, which already has one. Sign in to the app, or reset your password here:',
      closing: 'If it was not you, ignore this email: nothing has changed.',
    },
  },
};
