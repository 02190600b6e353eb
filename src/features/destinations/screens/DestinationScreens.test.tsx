import { screen } from '@testing-library/react-native';
import { buildIncident } from '../../../../dev/fake-api/builders';
import { buildCity, buildCountry } from '../../../../dev/fake-api/destinationBuilders';
import { buildTripTo, NAIROBI } from '../../../../dev/fake-api/tripBuilders';
import {
  fillField,
  findButton,
  launchApp,
  openMenuItem,
  pressButton,
  pressByRole,
} from '../../../../test/app';
import { returnToForeground } from '../../../../test/device';
import { MAX_REPLY_BYTES } from '../../../api/eviction';
import type { City, Country } from '../../../api/generated/types.gen';

const SEARCH_LABEL = 'Search countries and cities';

async function openCountry(overrides: Partial<Country> & { cities?: City[] } = {}) {
  const app = await launchApp({ countries: [buildCountry(overrides)], cities: overrides.cities });
  await openMenuItem('Destinations');
  await pressButton(/^Kenya\./);
  return app;
}

async function openCity(overrides: Partial<City> = {}) {
  const app = await launchApp({ cities: [buildCity(overrides)] });
  await openMenuItem('Destinations');
  await fillField(SEARCH_LABEL, 'nairobi');
  await pressButton(/^Nairobi\./);
  return app;
}

describe('Destinations', () => {
  const countries = [buildCountry(), buildCountry({ code: 'JP', name: 'Japan', region: 'Asia' })];

  it('lists only the countries of the chosen region', async () => {
    await launchApp({ countries });
    await openMenuItem('Destinations');

    await pressByRole('radio', 'Asia');

    expect(await screen.findByText('Japan')).toBeOnTheScreen();
    expect(screen.queryByText('Kenya')).not.toBeOnTheScreen();
  });

  it('also lists the country of an active trip under "On your trips"', async () => {
    await launchApp({ countries, trips: [buildTripTo([NAIROBI])] });

    await openMenuItem('Destinations');

    await screen.findByRole('heading', { name: 'On your trips' });
    expect(screen.getAllByText('Kenya')).toHaveLength(2);
  });

  it('marks a saved page as available offline', async () => {
    await openCountry();

    await pressButton('Save for offline');
    await pressButton('Go back');

    expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  });
});

describe('Country Detail', () => {
  it('shows a tab’s section with its source and date', async () => {
    await openCountry();

    await pressByRole('tab', 'Etiquette');

    expect(await screen.findByText('Sample etiquette text for Kenya.')).toBeOnTheScreen();
    expect(screen.getByText('Sample content, 1 Jan 2027')).toBeOnTheScreen();
  });

  it('returns to the list in one step from any tab', async () => {
    await openCountry();
    await pressByRole('tab', 'Vaccines');

    await pressButton('Go back');

    expect(await screen.findByRole('heading', { name: 'Destinations' })).toBeOnTheScreen();
  });

  it('dates an advisory in UTC on a phone west of it', async () => {
    const { services } = await openCountry({
      advisories: [
        {
          government: 'us',
          score: 2,
          label: 'Exercise increased caution',
          hasRegionalWarning: false,
          publishedAt: '2027-03-14T00:00:00.000Z',
          url: 'https://example.com/kenya',
        },
      ],
    });
    services.getTimeZone.mockReturnValue('America/Los_Angeles');
    await returnToForeground();

    await pressByRole('tab', 'Advice');

    expect(await screen.findByText('Updated 14 Mar 2027')).toBeOnTheScreen();
  });

  it('dials an emergency number from the Embassy tab', async () => {
    const { services } = await openCountry();
    await pressByRole('tab', 'Embassy');

    await pressButton('Call Police, 999');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:999');
  });

  it('warns when a newer advisory exceeds the level', async () => {
    await openCountry({ raisedAdvisoryLevel: 5 });

    expect(
      await screen.findByText(/Newer government advice points to level 5, Extreme/),
    ).toBeOnTheScreen();
  });

  it('finds a city beyond the first tiles in the list of all cities', async () => {
    await openCountry({
      cities: Array.from({ length: 110 }, (_, index) => buildCity({ name: `City ${index}` })),
    });

    await pressButton('All 110 cities');
    await fillField('Search cities', '109');
    await pressButton(/^City 109\./);

    expect(await screen.findByRole('heading', { name: 'City 109' })).toBeOnTheScreen();
  });

  it('lists the active incidents', async () => {
    const activeIncidents = [buildIncident(), buildIncident({ title: 'Airport closed' })];
    await openCountry({ activeIncidents, activeIncidentCount: 2 });

    await pressButton(/2 active incidents/);

    expect(await findButton(/^Airport closed/)).toBeOnTheScreen();
  });

  it('names the most severe incident before the list is opened', async () => {
    const activeIncidents = [
      buildIncident({ threatLevel: 2 }),
      buildIncident({ title: 'Airport closed', threatLevel: 5 }),
    ];

    await openCountry({ activeIncidents, activeIncidentCount: 2 });

    expect(await screen.findByText('Airport closed')).toBeOnTheScreen();
  });

  it('opens the profile editor with the country chosen', async () => {
    await openCountry();

    await pressButton('Create alert profile here');

    expect(await findButton('Country: Kenya')).toBeOnTheScreen();
  });

  it('says so when the page does not fit in the cache', async () => {
    await openCountry({
      sections: { ...buildCountry().sections, etiquette: 'x'.repeat(MAX_REPLY_BYTES) },
    });

    await pressButton('Save for offline');

    expect(await screen.findByText("Couldn't save Kenya")).toBeOnTheScreen();
  });
});

describe('City Detail', () => {
  it('shows a section once it is opened', async () => {
    await openCity();

    await pressButton('Crime');

    expect(await screen.findByText('Sample crime text for Nairobi.')).toBeOnTheScreen();
  });

  it('starts with the security overview open for a city at level 5', async () => {
    await openCity({ riskLevel: 5 });

    expect(await screen.findByText('Sample security text for Nairobi.')).toBeOnTheScreen();
  });

  it('dials the emergency number in the quick facts', async () => {
    const { services } = await openCity();

    await pressButton('Call Police, 999');

    expect(services.links.openUrl).toHaveBeenCalledWith('tel:999');
  });

  it('omits the local time in a zone that the phone lacks', async () => {
    await openCity({ timeZone: 'Africa/Unknown' });

    await screen.findByText('Airport');
    expect(screen.queryByText('Local time')).not.toBeOnTheScreen();
  });

  it('links to its country', async () => {
    await openCity();

    await pressButton(/Government advice, embassies and vaccines/);

    expect(await screen.findByRole('heading', { name: 'Kenya' })).toBeOnTheScreen();
  });
});
