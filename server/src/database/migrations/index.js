import { Accounts1799400000001 } from './1799400000001-accounts.js';
import { Domains1799400000002 } from './1799400000002-domains.js';
import { Sends1799400000003 } from './1799400000003-sends.js';
import { Billing1799400000010 } from './1799400000010-billing.js';
import { Links1799400000011 } from './1799400000011-links.js';

export const migrations = [
  Accounts1799400000001,
  Domains1799400000002,
  Sends1799400000003,
  Billing1799400000010,
  Links1799400000011,
];
