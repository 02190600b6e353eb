import { existsSync } from 'node:fs';
import createConfig from '../app.config';
import { darkColors, lightColors } from '../src/theme/colors';

function loadConfig(environment: Partial<NodeJS.ProcessEnv> = {}) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createConfig();
}

function getPluginOptions({ plugins }: ReturnType<typeof createConfig>, pluginName: string) {
  return plugins?.find(([name]) => name === pluginName)?.[1];
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'fails a release build whose API_URL is %p',
  (apiUrl) => {
    expect(() => loadConfig({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow(
      'API_URL must be an https address',
    );
  },
);

it('gives a release build its API_URL without a trailing slash', () => {
  const config = loadConfig({ NODE_ENV: 'production', API_URL: 'https://api.example.com/' });

  expect(config.extra?.apiUrl).toBe('https://api.example.com');
});

it('accepts an http API_URL in development', () => {
  const config = loadConfig({ API_URL: 'http://127.0.0.1:4000' });

  expect(config.extra?.apiUrl).toBe('http://127.0.0.1:4000');
});

it('passes GOOGLE_MAPS_API_KEY to the map plugin', () => {
  const config = loadConfig({ GOOGLE_MAPS_API_KEY: 'map-key' });

  expect(getPluginOptions(config, 'react-native-maps')).toEqual({
    androidGoogleMapsApiKey: 'map-key',
  });
});

it.each([
  ['map-key', true],
  ['', false],
  [undefined, false],
])('reports the map key %p to the app as %p', (mapKey, expected) => {
  expect(loadConfig({ GOOGLE_MAPS_API_KEY: mapKey }).extra?.hasAndroidMapKey).toBe(expected);
});

it('takes the Android push file from GOOGLE_SERVICES_FILE', () => {
  const config = loadConfig({ GOOGLE_SERVICES_FILE: './google-services.json' });

  expect(config.android?.googleServicesFile).toBe('./google-services.json');
});

it("draws the splash screen on the theme's backgrounds", () => {
  expect(getPluginOptions(loadConfig(), 'expo-splash-screen')).toMatchObject({
    backgroundColor: lightColors.background,
    dark: { backgroundColor: darkColors.background },
  });
});

it("draws the adaptive icon on the theme's brand colour", () => {
  expect(loadConfig().android?.adaptiveIcon?.backgroundColor).toBe(lightColors.brand);
});

it('names only images that exist', () => {
  const imagePaths = JSON.stringify(loadConfig()).match(/\.\/assets\/[^"]+/g);

  expect(imagePaths?.filter((path) => !existsSync(path))).toEqual([]);
});
