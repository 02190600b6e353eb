import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../dev/fake-api/builders';
import { buildCity, buildCountry } from '../../../../dev/fake-api/destinationBuilders';
import { fillField, launchApp, openMenuItem, pressButton, pressByRole } from '../../../../test/app';

async function openContentTab(country = buildCountry(), city = buildCity()) {
  const account = buildAccount({ user: { role: 'analyst' } });
  const app = await launchApp({ account, countries: [country], cities: [city] });
  await openMenuItem('Analyst Console');
  await pressByRole('tab', 'Content');
  return app;
}

async function editSecuritySection(markdown: string) {
  await pressButton(/Kenya/);
  await pressButton(/Security overview/);
  await pressByRole('tab', 'Edit');
  await fillField('Security overview', markdown);
}

async function publishChanges() {
  await pressButton('Publish changes');
  await screen.findByText('Changes published');
}

it('previews the edited Markdown', async () => {
  await openContentTab();
  await editSecuritySection('## Curfew');

  await pressByRole('tab', 'Preview');

  expect(await screen.findByText('Curfew')).toBeOnTheScreen();
});

it('refuses an empty section', async () => {
  await openContentTab();
  await editSecuritySection(' ');

  await pressButton('Publish changes');

  expect(await screen.findByText("A section can't be empty")).toBeOnTheScreen();
});

it('confirms a section as reviewed', async () => {
  const country = buildCountry();
  await openContentTab(country);
  await pressButton(/Kenya/);
  await pressButton(/Vaccination advice/);

  await pressByRole('switch', 'Confirm as reviewed');
  await publishChanges();

  expect(country.sectionProvenance.vaccination.isReviewed).toBe(true);
});

it('lets a city follow its country again', async () => {
  const city = buildCity({ hasAnalystLevel: true });
  const { api } = await openContentTab(buildCountry(), city);
  await pressButton('Find a country or city');
  await fillField('Search countries and cities', 'Nairobi');
  await pressButton(/^Nairobi/);

  await pressByRole('switch', 'Follow Kenya');
  await publishChanges();

  expect(api.listRequests('PATCH /content')).toMatchObject([
    { body: { cityId: city.id, riskLevel: null } },
  ]);
});

it('sets the same level again to acknowledge a raised advisory', async () => {
  const { api } = await openContentTab(
    buildCountry({ riskLevel: 2, raisedAdvisoryLevel: 4, hasAnalystLevel: true }),
  );
  await pressButton(/Advisory now implies High/);

  await pressByRole('switch', 'Keep this level');
  await publishChanges();

  expect(api.listRequests('PATCH /content')).toMatchObject([{ body: { riskLevel: 2 } }]);
});

it("keeps both analysts' sections after a conflict", async () => {
  const country = buildCountry();
  await openContentTab(country);
  await editSecuritySection('A curfew is in force.');
  country.revision += 1;
  country.sections.etiquette = 'Shake hands.';
  await pressButton('Publish changes');
  await screen.findByText('Shake hands.');

  await publishChanges();

  expect(country.sections).toMatchObject({
    security: 'A curfew is in force.',
    etiquette: 'Shake hands.',
  });
});

it('restores a section that an analyst edited', async () => {
  const { api } = await openContentTab();
  await editSecuritySection('Curfew.');
  await publishChanges();
  await pressButton('Dismiss');
  await pressButton(/Kenya/);
  await pressButton(/Security overview/);

  await pressByRole('switch', 'Restore the original');
  await publishChanges();

  expect(api.listRequests('PATCH /content')[1]?.body).toMatchObject({
    restoredSections: ['security'],
  });
});
