import type { Page } from '@playwright/test';
import type { E2eServer } from './server.js';

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The keys of dev/preview/services/simulatedDevice.ts. */
export interface DeviceSettings {
  position?: string;
  locationPermission?: PermissionStatus;
  notificationPermission?: PermissionStatus;
}

/** Drives the preview as a user would. */
export function createPhone(page: Page, server: E2eServer) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });

  async function writeStorage(entries: [string, string][]): Promise<void> {
    await page.evaluate(
      (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
      entries,
    );
  }

  /** Changes the phone's settings and returns to the app. */
  async function changeSettings(settings: DeviceSettings): Promise<void> {
    await writeStorage(Object.entries(settings).map(([key, value]) => [`device.${key}`, value]));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  return {
    getButton,
    getField,
    changeSettings,
    getTab: (name: string | RegExp) => page.getByRole('tab', { name, exact: true }),
    /** Ignores the hidden screens lower in the stack. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),

    /** Opens the app, signed in if `token` is given. `page.reload()` then restarts it. */
    async launch({ token, ...settings }: DeviceSettings & { token?: string } = {}): Promise<void> {
      // Any page of the preview's origin gives access to its storage.
      await page.route(
        '/storage',
        (route) =>
          route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
        { times: 1 },
      );
      await page.goto('/storage');
      await changeSettings(settings);
      if (token)
        await writeStorage([
          ['keychain.sessionToken', token],
          ['hasSession', 'true'],
        ]);
      await page.goto(`/app.html?apiPort=${server.port}`);
    },

    async signIn(email: string, password: string): Promise<void> {
      await getField('E-mail address').fill(email);
      await getField('Password').fill(password);
      await getButton('Sign in').click();
    },

    async openMenuItem(label: string): Promise<void> {
      await getButton('Open menu').click();
      await page.getByRole('menuitem', { name: label }).click();
    },

    /** Cuts HTTP to the server but not to the preview, so that the app can restart offline. */
    async setAirplaneMode(isEnabled: boolean): Promise<void> {
      const pattern = `http://*:${server.port}/**`;
      if (isEnabled) await page.route(pattern, (route) => route.abort('internetdisconnected'));
      else await page.unroute(pattern);
      await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
