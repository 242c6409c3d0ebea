import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';

/**
 * Sends only the head of a POST, and waits until the server has read it. The test then writes to
 * `request` at its own pace. With no `length`, the body is chunked.
 * @returns {Promise<{ request: import('node:http').ClientRequest, answer: Promise<{ status: number, body: object }> }>}
 */
export async function beginPost(url, bearer, { length } = {}) {
  const headers = {
    Authorization: `Bearer ${bearer}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
    ...(length && { 'Content-Length': length }),
  };
  const request = httpRequest(url, { method: 'POST', agent: false, headers }).on('error', () => {});
  const answer = once(request, 'response').then(async ([response]) => {
    return { status: response.statusCode, body: await json(response) };
  });
  // A test may abandon the request.
  answer.catch(() => {});
  await once(request, 'continue');
  return { request, answer };
}
