import { errorSchema } from '@postlark/contract';
import { parseJson } from '../../utils/json';
import { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;

/** Makes one request and reads its whole body, both within the time limit. */
export async function exchange(url, { signal, ...init }) {
  if (signal?.aborted) throw new ApiError('cancelled');
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return { status: response.status, headers: response.headers, text: await response.text() };
  } catch {
    if (signal?.aborted) throw new ApiError('cancelled');
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** Gives the answer's body in the shape of `schema`, or throws what the answer means. */
export function readAnswer({ status, headers, text }, schema) {
  const body = parseJson(text);
  if (status < 300) {
    const answer = schema.safeParse(body);
    if (!answer.success) throw new ApiError('bad_response');
    return answer.data;
  }

  const retryAfter = Number(headers.get('Retry-After')) || null;
  if (errorSchema.safeParse(body).data?.statusCode !== status) {
    // A proxy's 429 or 5xx means what it says. A portal's 401 must not sign anyone out.
    throw new ApiError('bad_response', status === 429 || status >= 500 ? { status, retryAfter } : {});
  }
  const { statusCode, name, message, fields, ...details } = body;
  throw new ApiError(name, { message, status, fields, retryAfter, details });
}
