import { waitFor } from '@testing-library/react-native';
import { buildAlert, buildIncident, buildProfile } from '../dev/fake-api/builders';
import { buildPushText } from '../dev/fake-api/routes/incidents';
import type { Incident } from '../src/api/generated/types.gen';
import { createTestApp, findButton, type AppSetup } from './app';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** A phone with a profile and permission for notifications. */
export function createRecipientApp(setup?: AppSetup) {
  return createTestApp({ profiles: [buildProfile()], notificationPermission: 'granted', ...setup });
}

/** Stores an incident revision and its unread alert. Returns its socket event and push, unsent. */
export function storeTestAlert({ api, user }: TestApp, overrides: Partial<Incident> = {}) {
  const incident = buildIncident(overrides);
  const { id: incidentId, revision, status, threatLevel } = incident;
  const earlierAlert = user.alerts.find((item) => item.incidentId === incidentId);
  const alert = buildAlert(incident, earlierAlert && { id: earlierAlert.id });
  user.alerts = [alert, ...user.alerts.filter((item) => item !== earlierAlert)];
  api.state.incidents = [incident, ...api.state.incidents.filter(({ id }) => id !== incidentId)];

  const text = buildPushText(incident);
  const data = { incidentId, revision, status, threatLevel };
  return {
    incident,
    alert,
    event: { ...text, ...data },
    push: { ...text, data: { ...data, alertId: alert.id, userId: user.account.user.id } },
  };
}

/** Waits until the socket is open and the app has the server's list of alerts. */
export async function waitUntilConnected({ api, services }: TestApp): Promise<void> {
  await findButton('Open menu');
  await waitFor(() => expect(api.socketServer.sockets.sockets.size).toBe(1));
  await waitFor(() => expect(api.listRequests('GET /alerts').length).toBeGreaterThan(1));
  await waitFor(() => expect(services.notifications.setBadgeCount).toHaveBeenCalled());
}
