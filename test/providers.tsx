import type { ReactNode } from 'react';
import { ConfirmProvider } from '../src/components/ConfirmProvider';
import { ToastProvider } from '../src/components/ToastProvider';
import { ServicesContext } from '../src/services/DeviceServices';
import { createFakeServices } from './fakes/services';

/** Fake services, and a `wrapper` for rendering a component or hook without the whole app. */
export function createTestProviders() {
  const services = createFakeServices();
  function TestProviders({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </ServicesContext>
    );
  }
  return { services, wrapper: TestProviders };
}
