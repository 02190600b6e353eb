import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { buildAccount, buildIncident } from '../../../../dev/fake-api/builders';
import { buildCountry } from '../../../../dev/fake-api/destinationBuilders';
import {
  fillField,
  findButton,
  launchApp,
  openMenuItem,
  pressButton,
  pressByRole,
} from '../../../../test/app';
import { returnToForeground, setOnline } from '../../../../test/device';
import type { Incident } from '../../../api/generated/types.gen';

jest.mock('expo-haptics');

const account = buildAccount({ user: { role: 'analyst' } });

async function openEditor(incident?: Incident) {
  const countries = [buildCountry(), buildCountry({ code: 'TZ', name: 'Tanzania' })];
  const app = await launchApp({ account, countries, incidents: incident ? [incident] : [] });
  await openMenuItem('Analyst Console');
  await pressButton(incident ? `Update ${incident.title}` : 'New incident');
  await screen.findByLabelText('Title');
  return app;
}

async function fillDraftFields() {
  await fillField('Title', 'Depot fire');
  await pressByRole('radio', 'Level 4, High');
  await fillField('Latitude', '-4.04, 39.64');
  await findButton('Country: Kenya');
}

async function publishForm() {
  await pressButton('Preview and publish');
  await pressButton('Publish');
}

function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryAllByLabelText('Title')).toHaveLength(0));
}

describe('a new incident', () => {
  it('names the invalid fields beside the submit button', async () => {
    await openEditor();
    await fillField('Title', 'Depot fire');

    await pressButton('Preview and publish');

    expect(
      await screen.findByText('Check threat level, facts, advice, location, country.'),
    ).toBeOnTheScreen();
  });

  it('saves a draft without facts or advice', async () => {
    const { api } = await openEditor();
    await fillDraftFields();

    await pressButton('Save draft');

    await screen.findByRole('tab', { name: 'Drafts (1)' });
    expect(api.state.incidents).toMatchObject([
      { status: 'draft', facts: '', lat: -4.04, lon: 39.64 },
    ]);
  });

  it('saves a draft after validation refused to publish it', async () => {
    await openEditor();
    await fillDraftFields();
    await pressButton('Preview and publish');
    await screen.findByText('Add advice before you publish');

    await pressButton('Save draft');

    expect(await screen.findByRole('tab', { name: 'Drafts (1)' })).toBeOnTheScreen();
  });

  it('keeps text that is typed while a draft is being saved', async () => {
    const { api } = await openEditor();
    const releaseRequests = api.holdRoute('POST /incidents');
    await fillDraftFields();
    await pressButton('Save draft');
    await waitFor(() => expect(api.listRequests('POST /incidents')).toHaveLength(1));

    await fillField('Facts', 'A tank is burning.');
    releaseRequests();

    await screen.findByText('Your earlier version was saved as a draft');
    expect(screen.getByLabelText('Facts')).toHaveDisplayValue('A tank is burning.');
  });

  it('takes the coordinates from a tap on the map', async () => {
    await openEditor();

    fireEvent.press(screen.getByLabelText('Map'));

    await findButton('Country: Kenya');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('-4.05');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('39.66');
  });

  it('opens a keyboard with a minus sign for a coordinate', async () => {
    await openEditor();

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(screen.getByLabelText('Latitude')).toHaveProp('keyboardType', expectedType);
  });

  it('shows the picked time in the device zone and in UTC', async () => {
    await openEditor();

    await pressButton(/^Occurred at/);
    await pressButton('Pick 14 Mar 22:30 UTC');

    expect(
      await screen.findByRole('button', {
        name: 'Occurred at: 15 Mar 01:30 (GMT+3), 14 Mar 22:30 UTC',
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the form when the connection drops', async () => {
    await openEditor();
    await fillField('Title', 'Depot fire');

    await setOnline(false);

    await screen.findByText('Connection required. You can keep writing.');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Depot fire');
  });

  it('asks before it discards typed text', async () => {
    await openEditor();
    await fillField('Title', 'Depot fire');

    await pressButton('Close form');

    expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('a live incident', () => {
  it('gives haptic feedback on publishing', async () => {
    await openEditor(buildIncident());
    await fillField('Update note', 'Roads have reopened.');

    await publishForm();

    await waitUntilFormCloses();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it("offers the pin's country without replacing the saved one", async () => {
    await openEditor(buildIncident({ countryCode: 'TZ' }));

    expect(await screen.findByText('The pin is in Kenya.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Country: Tanzania' })).toBeOnTheScreen();
  });

  it('still reports a conflict after a background refetch', async () => {
    const incident = buildIncident();
    const { api } = await openEditor(incident);
    await fillField('Advice', 'Leave the area.');
    Object.assign(incident, { revision: 2, advice: 'Stay indoors.' });
    await returnToForeground();
    await waitFor(() => expect(api.listRequests(`GET /incidents/${incident.id}`)).toHaveLength(2));

    await publishForm();

    expect(await screen.findByText('Stay indoors.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Advice')).toHaveDisplayValue('Leave the area.');
  });

  it("takes the other analyst's text on request", async () => {
    const incident = buildIncident();
    await openEditor(incident);
    await fillField('Advice', 'Leave the area.');
    Object.assign(incident, { revision: 2, advice: 'Stay indoors.' });
    await publishForm();

    await pressButton('Use theirs: Advice');

    await findButton('Use mine: Advice');
    expect(screen.getByLabelText('Advice')).toHaveDisplayValue('Stay indoors.');
  });

  it('starts from the current revision when it is opened again', async () => {
    const incident = buildIncident();
    await openEditor(incident);
    await pressButton('Close form');
    await waitUntilFormCloses();
    Object.assign(incident, { revision: 2, advice: 'Stay indoors.' });

    await pressButton(`Update ${incident.title}`);

    expect(await screen.findByLabelText('Advice')).toHaveDisplayValue('Stay indoors.');
  });
});

it('saves the text of a draft that another analyst deleted as a new draft', async () => {
  const { api } = await launchApp({ account, incidents: [buildIncident({ status: 'draft' })] });
  await openMenuItem('Analyst Console');
  await pressButton('Review');
  await fillField('Advice', 'Leave the area.');
  api.state.incidents = [];
  await pressButton('Save draft');
  await screen.findByText('This draft was deleted');

  await pressButton('Save draft');

  await waitUntilFormCloses();
  expect(api.state.incidents).toMatchObject([{ status: 'draft', advice: 'Leave the area.' }]);
});
