export { INPUT_MESSAGES as input } from '@postlark/contract';
export { default as account } from './account.json';
export { default as auth } from './auth.json';
export { default as common } from './common.json';
export { default as domains } from './domains.json';
export { default as keys } from './keys.json';
export { default as overview } from './overview.json';
export { default as sends } from './sends.json';
