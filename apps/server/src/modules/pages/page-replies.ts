import {
  DEFAULT_LANGUAGE,
  findLanguageByLocale,
  getLanguageDirection,
  LANGUAGES,
  type Language,
} from '@tebdila/domain/languages';
import { getTranslator } from '@tebdila/locales/translator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../context';
import { renderLayout } from './page-templates';

export const languageQuerySchema = z.object({
  lang: z.string().optional().catch(undefined).describe('Overrides Accept-Language: ar, fr or en'),
});

export const HTML_RESPONSE = { content: { 'text/html': { schema: z.string() } } };

export interface WebPage {
  language: Language;
  title: string;
  /** The output of a template. */
  content: string;
  status?: number;
  /** The page that the language links open. Defaults to the current one. */
  path?: string;
  /** Open Graph properties without their `og:` prefix. */
  openGraph?: Record<string, string | number>;
  /** CSS that only this page needs. */
  styles?: string;
}

/** The route's scope must have registered `@fastify/accepts`. */
export function getPageLanguage(
  request: Pick<FastifyRequest, 'languages'> & { query: z.infer<typeof languageQuerySchema> },
): Language {
  const locales = [request.query.lang ?? '', ...request.languages()];
  return locales.map(findLanguageByLocale).find(language => language !== undefined) ?? DEFAULT_LANGUAGE;
}

export function sendPage(
  { settings }: Context,
  reply: FastifyReply,
  { status = 200, path = '', openGraph = {}, styles = '', ...page }: WebPage,
): void {
  const html = renderLayout({
    ...page,
    path,
    openGraph,
    styles,
    t: getTranslator(page.language),
    direction: getLanguageDirection(page.language),
    languageLinks: LANGUAGES.map(language => ({
      language,
      name: getTranslator(language)('web.languageName'),
    })),
    supportEmail: settings.supportEmail,
  });
  reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({ 'content-language': page.language, vary: 'Accept-Language', 'cache-control': 'no-cache' })
    .send(html);
}
