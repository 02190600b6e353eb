import { act, renderHookAsync } from '@testing-library/react-native';
import { createTestProviders } from '../../test/providers';
import { useOpenLink } from './useOpenLink';

async function renderUseOpenLink() {
  const { services, wrapper } = createTestProviders();
  const { result } = await renderHookAsync(useOpenLink, { wrapper });
  return { openLink: result.current.openLink, openUrl: services.links.openUrl };
}

it.each([
  ['https://example.com/advice', 'https://example.com/advice'],
  ['mailto:embassy@example.com', 'mailto:embassy@example.com'],
  ['tel:+1 (202) 555-0100', 'tel:+12025550100'],
])('opens %s as %s', async (url, expectedUrl) => {
  const { openLink, openUrl } = await renderUseOpenLink();

  await act(() => openLink(url));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each(['http://example.com/', 'javascript:void(0)', 'farwatch://sso', '/advice'])(
  'refuses %s',
  async (url) => {
    const { openLink, openUrl } = await renderUseOpenLink();

    await act(() => openLink(url));

    expect(openUrl).not.toHaveBeenCalled();
  },
);
