import { applyDecorators, createParamDecorator, HttpCode, Render } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiExcludeEndpoint } from '@nestjs/swagger';
import { z } from 'zod';
import { invalidInput } from '../common/api-error.js';
import { Allow, Callers } from '../common/endpoint.js';
import { inputKeyOf, languageOf, translatorFor } from './languages.js';

/**
 * @typedef {object} Visit One request for a page. Every view can read these.
 * @property {'signup' | 'reset-password' | 'delete-account'} flow
 * @property {string} root the relative way to `/`, which holds under any host name or path prefix
 * @property {string} language
 * @property {import('i18next').TFunction} t
 * @property {Record<string, string>} typed the fields of the form that was sent
 * @property {{ view: string, email?: string }} [form] what to show again after a refusal
 */

// Helmet's default policy would upgrade requests to HTTPS, which a development server on a LAN lacks.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
  },
};

/** @returns {Visit} */
export function visitOf(request) {
  const [, flow, ...steps] = request.routeOptions.url.split('/');
  const language = languageOf(request);
  return { flow, root: '../'.repeat(steps.length), language, t: translatorFor(language), typed: {} };
}

/** Binds the request's {@link Visit}. */
export const CurrentVisit = createParamDecorator((_, context) => context.switchToHttp().getResponse().locals);

/** Gives a sent form's checked fields. From here on a refusal shows the form again, with its address kept. */
export function readForm(visit, { view, schema }, email = visit.typed.email) {
  visit.form = { view, email };
  const { data, error } = schema.safeParse(visit.typed);
  if (!error) return data;
  const faults = Object.entries(z.flattenError(error).fieldErrors);
  throw invalidInput(Object.fromEntries(faults.map(([name, [first]]) => [name, visit.t(inputKeyOf(first))])));
}

function showRefusal(reply, { name, statusCode, headers, body: { fields } }) {
  const { form, t } = reply.locals;
  const minutesToWait = Math.ceil((headers['Retry-After'] ?? 0) / 60);
  const alert = fields ? undefined : t(`refusal.${name}`, { count: minutesToWait });
  const view = name === 'not_found' ? 'dead-link' : (form?.view ?? 'refusal');
  return reply.status(statusCode).headers(headers).view(view, { email: form?.email, fields, alert });
}

/** Declares an open route that answers with `view`, and with a page when it fails too. */
export const Page = (view) =>
  applyDecorators(
    Allow(Callers.anyone),
    ApiExcludeEndpoint(),
    HttpCode(200),
    Render(view),
    RouteConfig({ isPage: true, helmet: { contentSecurityPolicy }, sendError: showRefusal }),
  );
