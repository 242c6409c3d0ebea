import { hash, randomBytes } from 'node:crypto';

/** 256 random bits as 43 characters that are safe in a header or a link. */
export const randomToken = () => randomBytes(32).toString('base64url');

/** How tokens and keys are stored. They are too random to guess, so a slow hash would add nothing. */
export const sha256 = (text) => hash('sha256', text);

/** The token or key in a request's Authorization header, or an empty string. */
export const bearerOf = ({ headers }) => /^Bearer\s+(\S.*)$/i.exec(headers.authorization)?.[1] ?? '';
