import { describe, expect, it } from 'vitest';
import { getCityByName } from '../../../../test/factories/destinations.js';
import { startTestServer } from '../../../../test/server.js';
import { getCountry } from '../queries.js';

const server = await startTestServer();

describe('a country page', () => {
  it("does not call the UK's score of 1 normal precautions", async () => {
    const { advisories } = await getCountry(server.database, 'UA');

    expect(advisories).toContainEqual(
      expect.objectContaining({ government: 'uk', score: 1, label: 'Avoid travel to named areas' }),
    );
  });

  it('lists only the governments that have regional warnings', async () => {
    const { sections } = await getCountry(server.database, 'UA');

    expect(sections.govAdvice.match(/^## .*/gm)).toEqual(['## Regional warnings (UK)']);
  });

  it('says that a national warning with no regions covers the whole country', async () => {
    const { sections } = await getCountry(server.database, 'AF');

    expect(sections.govAdvice).toContain('covers all of Afghanistan');
  });

  it('says whose level a territory with no advisory takes', async () => {
    const { levelProvenance } = await getCountry(server.database, 'JE');

    expect(levelProvenance.source).toBe('Follows the level of the United Kingdom');
  });

  it("links to the embassies' pages while there is no warden message", async () => {
    const { sections } = await getCountry(server.database, 'JP');

    expect(sections.wardenMessages).toContain('no warden message for Japan');
    expect(sections.wardenMessages).toContain('[US Embassy, Tokyo](https://jp.usembassy.gov/)');
  });

  it('names the host country of a mission abroad', async () => {
    const { sections } = await getCountry(server.database, 'TV');

    expect(sections.embassyContacts).toContain('**US Embassy, Suva (Fiji)**');
  });

  it('marks etiquette as model-written and not verified', async () => {
    const { sectionProvenance } = await getCountry(server.database, 'JP');

    expect(sectionProvenance.etiquette).toEqual({
      origin: 'baseline',
      source: 'Model-written general guidance, not verified',
      date: null,
      isReviewed: false,
    });
  });
});

describe('a city page', () => {
  it("leads with its region's warning instead of the milder national one", async () => {
    const { sections } = await getCityByName(server, 'Maiduguri');

    expect(sections.security).toContain('advise against all travel to Maiduguri');
    expect(sections.security).not.toContain('non-essential travel to Nigeria');
  });

  it("leads with the national warning instead of its region's milder one", async () => {
    const { sections } = await getCityByName(server, 'Lviv');

    expect(sections.security).toContain('against all travel to Ukraine');
    expect(sections.security).not.toContain('non-essential travel to Lviv');
  });

  it("marks its country's guidance as country-wide", async () => {
    const { sections } = await getCityByName(server, 'Lagos');

    expect(sections.crime.match(/^## .*/gm)).toEqual(['## In Lagos', '## Country-wide']);
  });

  it("lists a government's nearest mission instead of its embassy", async () => {
    const { sections } = await getCityByName(server, 'Ibadan');

    expect(sections.seekingHelp).toContain('US Consulate General, Lagos');
    expect(sections.seekingHelp).not.toContain('US Embassy, Abuja');
  });

  it('has no main airport when all are closed', async () => {
    const { mainAirportCode, sections } = await getCityByName(server, 'Kyiv');

    expect(mainAirportCode).toBeNull();
    expect(sections.portOfEntry).toContain('(KBP):** Closed');
  });

  it('says that an airport is abroad', async () => {
    const { sections } = await getCityByName(server, 'Vaduz');

    expect(sections.portOfEntry).toMatch(/\(ZRH\).* km .* It is in Switzerland/);
  });

  it('says that Plymouth is abandoned', async () => {
    const { sections } = await getCityByName(server, 'Plymouth');

    expect(sections.overview).toContain('abandoned');
  });

  it('reverses the seasons in the southern hemisphere', async () => {
    const { sections } = await getCityByName(server, 'Buenos Aires');

    expect(sections.weather).toContain('**Summer:** December to February');
  });
});
