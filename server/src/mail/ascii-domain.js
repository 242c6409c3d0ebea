import { domainToASCII } from 'node:url';

/** The address with its domain as DNS spells it. */
export const withAsciiDomain = (address) => address.replace(/@.+/, (at) => `@${domainToASCII(at.slice(1))}`);
