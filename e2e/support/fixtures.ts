import { test as baseTest, expect, type Page } from '@playwright/test';
import { snapToCell } from '@tebdila/domain/geo';
import { getLanguageDirection, type Language } from '@tebdila/domain/languages';
import { getWilayaByCode } from '@tebdila/domain/wilayas';
import { getTranslator } from '@tebdila/locales/translator';
import { systemClock } from '@tebdila/server/clock';
import { createTestServer, type TestServer } from '@tebdila/server/test/test-server';
import type { TestUser } from '@tebdila/server/test/user-factory';

interface PhoneOptions {
  /** The signed-in user. Omit it for a visitor. */
  user?: TestUser;
  /** The screen to open, above the tabs. A tab is `{ name: 'Tabs', params: { screen: 'Inbox' } }`. */
  route?: { name: string; params?: object };
  /** Starts with nothing stored. Otherwise onboarding is complete, with Algiers as the location. */
  isNewInstall?: boolean;
  blockedPermissions?: ('camera' | 'location' | 'microphone')[];
  deepLink?: string;
  /** Runs before the app loads, for example to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  language: Language;
  t: ReturnType<typeof getTranslator>;
  server: TestServer;
  /** Opens the app in a browser context of its own. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

function buildStoredState({ user, route }: PhoneOptions, language: Language) {
  const { lat, lng } = snapToCell(getWilayaByCode(16));
  const routes = route?.name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route];
  return {
    'preview.direction': getLanguageDirection(language),
    'tebdila.session': JSON.stringify({ token: user?.token ?? null, account: user?.account ?? null }),
    'tebdila.preferences': JSON.stringify({
      language,
      theme: 'system',
      location: { source: 'wilaya', wilaya: 16, lat, lng },
      directionRestart: route ? { routes } : null,
    }),
  };
}

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],

  t: ({ language }, provide) => provide(getTranslator(language)),

  server: async ({}, provide) => {
    const server = await createTestServer(systemClock);
    await server.startJobRunner();
    await provide(server);
    await server.close();
  },

  openPhone: async ({ browser, server, language }, provide) => {
    const pageErrors: string[] = [];

    await provide(async (options = {}) => {
      const storedValues = {
        'preview.apiUrl': server.url,
        'preview.blockedPermissions': String(options.blockedPermissions ?? ''),
        ...(!options.isNewInstall && buildStoredState(options, language)),
      };
      const previewUrl = new URL(process.env.PREVIEW_URL);
      const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: previewUrl.origin, localStorage }] },
      });
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      // A listener turns interception on asynchronously. Chromium cancels a file chooser that opens before that.
      page.on('filechooser', () => undefined);
      await options.beforeLoad?.(page);
      previewUrl.hash = options.deepLink ?? '';
      await page.goto(previewUrl.href);
      return page;
    });

    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export function getButton(page: Pick<Page, 'getByRole'>, name: string) {
  return page.getByRole('button', { name, exact: true });
}
