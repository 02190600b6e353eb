import { act, renderHookAsync } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/services';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { ToastProvider } from '../components/ToastProvider';
import { ServicesContext } from '../services/DeviceServices';
import { useOpenLink } from './useOpenLink';

async function renderUseOpenLink() {
  const services = createFakeServices();
  const { result } = await renderHookAsync(useOpenLink, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </ServicesContext>
    ),
  });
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
