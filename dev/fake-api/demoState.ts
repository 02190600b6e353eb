import type {
  Incident,
  IncidentStatus,
  Profile,
  Role,
  SegmentType,
  Trip,
} from '../../src/api/generated/types.gen';
import demoAccounts from '../demo-data/accounts.json';
import demoIncidents from '../demo-data/incidents.json';
import demoTraveller from '../demo-data/traveller.json';
import { buildAccount, buildAlert, buildIncident, buildProfile } from './builders';
import { buildCity, buildCountry } from './destinationBuilders';
import destinations from './destinations.json';
import { findCountryName } from './routes/destinations';
import { buildFakeUser, type FakeState } from './state';
import { buildSegment, buildTrip } from './tripBuilders';

function getTimeFromNow(hours: number): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

function getDateFromToday(days: number): string {
  return getTimeFromNow(days * 24).slice(0, 10);
}

function buildIncidents(): Incident[] {
  return demoIncidents
    .toSorted((first, second) => first.ageHours - second.ageHours)
    .map(({ ageHours, status, ...fields }) =>
      buildIncident({
        ...fields,
        status: status as IncidentStatus,
        closureReason: status === 'closed' ? 'resolved' : null,
        occurredAt: getTimeFromNow(-ageHours),
      }),
    );
}

function buildTrips(cities: FakeState['cities']): Trip[] {
  const findCity = (name: string | null) => cities.find((city) => city.name === name) ?? null;
  return demoTraveller.trips.map(({ title, segments }) => {
    const endDate = getDateFromToday(Math.max(...segments.map(({ endDay }) => endDay)));
    return buildTrip({
      title,
      startDate: getDateFromToday(Math.min(...segments.map(({ startDay }) => startDay))),
      endDate,
      activeUntil: `${endDate}T23:59:59Z`,
      segments: segments.map((segment) =>
        buildSegment({
          type: segment.type as SegmentType,
          fromText: segment.fromText,
          toText: segment.toText,
          startAt: `${getDateFromToday(segment.startDay)}T${segment.startTime}:00Z`,
          endAt: `${getDateFromToday(segment.endDay)}T${segment.endTime}:00Z`,
          city: findCity(segment.city),
          originCity: findCity(segment.originCity),
        }),
      ),
    });
  });
}

export function buildDemoState(): FakeState {
  const incidents = buildIncidents();
  const pageFields = { updatedAt: getTimeFromNow(-3), emergencyNumbers: [] };
  const cities = destinations.cities.map((city) => buildCity({ ...city, ...pageFields }));
  const countries = destinations.countries.map((country) =>
    buildCountry({
      ...country,
      ...pageFields,
      cities: cities.filter((city) => city.countryCode === country.code),
    }),
  );

  const travellerData = {
    profiles: (demoTraveller.profiles as Partial<Profile>[]).map((profile) =>
      buildProfile({
        countryCode: null,
        areaName: findCountryName({ countries }, profile.countryCode),
        ...profile,
      }),
    ),
    alerts: incidents
      .filter(({ countryCode }) => countryCode === 'KE')
      .map((incident) => buildAlert(incident)),
    trips: buildTrips(cities),
  };

  const users = demoAccounts.organisations.flatMap(
    ({ name, assistancePhone, locateUrl, ...organisation }) =>
      organisation.users.map((user) =>
        buildFakeUser({
          account: buildAccount({
            user: { email: user.email, name: user.name, role: user.role as Role },
            organisation: { name, assistancePhone, locateUrl },
            entitlements: organisation.entitlements,
          }),
          isSubscribed: organisation.subscriptionActive,
          ...(user.email === demoTraveller.email && travellerData),
        }),
      ),
  );
  return { users, userByToken: new Map(), incidents, countries, cities };
}
