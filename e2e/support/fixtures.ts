import { expect, test as baseTest } from '@playwright/test';
import { createPhone, type Phone } from './phone.js';
import { createTemplateDatabase, startE2eServer, type E2eServer } from './server.js';

/** The browser's own reports of failed requests, which tests cause on purpose. */
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend<{ server: E2eServer; phone: Phone }, { templateName: string }>({
  templateName: [
    async ({}, provide) => {
      const template = await createTemplateDatabase();
      await provide(template.name);
      await template.drop();
    },
    { scope: 'worker' },
  ],

  server: async ({ templateName, baseURL }, provide) => {
    const server = await startE2eServer(templateName, String(baseURL));
    await provide(server);
    await server.stop();
  },

  /** Also fails the test if the app logs an error or a warning. */
  phone: async ({ page, server }, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_MESSAGE.test(message.text())) consoleProblems.push(message.text());
    });

    // With PREVIEW_URL, Fast Refresh would reload the app in the middle of a test.
    await page.routeWebSocket('/hot', () => {});

    await provide(createPhone(page, server));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
