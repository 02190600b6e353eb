import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import { buildAccount, buildIncident } from '../../../../dev/fake-api/builders';
import {
  createTestApp,
  fillField,
  findButton,
  launchApp,
  openMenuItem,
  pressButton,
  pressByRole,
} from '../../../../test/app';
import { setOnline } from '../../../../test/device';
import type { Incident } from '../../../api/generated/types.gen';

const account = buildAccount({ user: { role: 'analyst' } });

async function openConsole(incidents: Incident[]) {
  const app = await launchApp({ account, incidents });
  await openMenuItem('Analyst Console');
  return app;
}

it('refreshes the delivery report of the latest incident', async () => {
  const incident = buildIncident();
  const { api } = await openConsole([incident]);
  await screen.findByRole('img', { name: 'Read: 806' });

  api.overrideRoute(`GET /incidents/${incident.id}/delivery`, (_request, response) =>
    response.json({
      alertedCount: 1284,
      pushedCount: 1251,
      failedCount: 3,
      readCount: 990,
      lastPushDelayMs: 900,
    }),
  );

  expect(await screen.findByRole('img', { name: 'Read: 990' })).toBeOnTheScreen();
});

it('shows the actions of an older incident when it is tapped', async () => {
  await openConsole([buildIncident(), buildIncident({ title: 'Strike' })]);

  await pressButton(/^Strike/);

  expect(await findButton('Update Strike')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const app = await createTestApp({ account });
  app.api.overrideRoute('GET /analyst/incidents', ({ query }, response, next) => {
    if (query.state !== 'live') return next();
    const incident = buildIncident({ title: query.cursor ? 'Second page' : 'First page' });
    const items = [{ ...incident, alertedCount: 1, updateCount: 0 }];
    response.json({ items, nextCursor: query.cursor ? null : 'page-2', totalCount: 2 });
  });
  await app.launch();

  await openMenuItem('Analyst Console');

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

it('warns on the Live tab about a waiting draft', async () => {
  const createdAt = subMinutes(new Date(), 6).toISOString();

  await openConsole([buildIncident({ title: 'Earthquake', status: 'draft', createdAt })]);

  expect(
    await screen.findByText('The draft “Earthquake” has waited 6 of 15 minutes.'),
  ).toBeOnTheScreen();
});

it('deletes a draft after confirmation', async () => {
  await openConsole([buildIncident({ title: 'Earthquake', status: 'draft' })]);
  await pressByRole('tab', 'Drafts (1)');

  await pressButton('Delete Earthquake');
  await pressButton('Delete draft');

  expect(await screen.findByText('No drafts waiting')).toBeOnTheScreen();
});

it('retracts an incident with a note', async () => {
  const incident = buildIncident({ title: 'Strike' });
  await openConsole([incident]);
  await pressButton('Close Strike');

  await pressByRole('tab', 'Retracted');
  await fillField('Closing note', 'The report was false.');
  await pressButton('Close as retracted');

  await screen.findByText('No live incidents');
  expect(incident.revisions[0]).toMatchObject({
    closureReason: 'retracted',
    updateNote: 'The report was false.',
  });
});

it('shows a concurrent update instead of closing the incident', async () => {
  const incident = buildIncident({ title: 'Strike' });
  await openConsole([incident]);
  await pressButton('Close Strike');
  Object.assign(incident, { revision: 2, facts: 'The strike has resumed.' });

  await pressButton('Close as resolved');

  expect(await screen.findByText('Latest update: The strike has resumed.')).toBeOnTheScreen();
  expect(incident.status).toBe('published');
});

it('requires a connection', async () => {
  await openConsole([buildIncident({ title: 'Strike' })]);
  await screen.findByRole('img', { name: 'Read: 806' });

  await setOnline(false);

  expect(await screen.findByRole('heading', { name: 'Connection required' })).toBeOnTheScreen();
  expect(screen.queryByText('Strike')).not.toBeOnTheScreen();
});
