import { formOptions, revalidateLogic } from '@tanstack/react-form';
import * as v from 'valibot';
import type { Profile, ProfileCriteria } from '../../api/generated/types.gen';
import {
  vAreaType,
  vCoordinates,
  vCountryCode,
  vLevel,
  vRadiusKm,
} from '../../api/generated/valibot.gen';

export const MAX_NAME_LENGTH = 40;

const profileFormSchema = v.pipe(
  v.object({
    name: v.pipe(
      v.string(),
      v.trim(),
      v.nonEmpty('Give this profile a name'),
      v.maxLength(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
    ),
    areaType: vAreaType,
    countryCode: v.nullable(vCountryCode),
    point: v.nullable(vCoordinates),
    radiusKm: vRadiusKm,
    minThreat: vLevel,
    enabled: v.boolean(),
  }),
  v.forward(
    v.check(
      ({ areaType, countryCode }) => areaType !== 'country' || countryCode !== null,
      'Choose a country',
    ),
    ['countryCode'],
  ),
  v.forward(
    v.check(
      ({ areaType, point }) => areaType !== 'point_radius' || point !== null,
      'Tap a point on the map',
    ),
    ['point'],
  ),
);

export type ProfileFormValues = v.InferInput<typeof profileFormSchema>;

export const NEW_PROFILE_VALUES: ProfileFormValues = {
  name: '',
  areaType: 'current_location',
  countryCode: null,
  point: null,
  radiusKm: 50,
  minThreat: 3,
  enabled: true,
};

export const profileFormOptions = formOptions({
  defaultValues: NEW_PROFILE_VALUES,
  validationLogic: revalidateLogic(),
  validators: { onDynamic: profileFormSchema },
});

export function getProfileValues(profile: Profile): ProfileFormValues {
  const { name, areaType, countryCode, lat, lon, radiusKm, minThreat, enabled } = profile;
  return {
    name,
    areaType,
    countryCode,
    point: lat !== null && lon !== null ? { lat, lon } : null,
    radiusKm: radiusKm ?? NEW_PROFILE_VALUES.radiusKm,
    minThreat,
    enabled,
  };
}

/** The form keeps the values of every area type, but only those of the chosen one are sent. */
export function buildCriteria(values: ProfileFormValues): ProfileCriteria {
  const { areaType, minThreat, countryCode, point, radiusKm } = values;
  const areaByType = {
    current_location: { radiusKm },
    country: { countryCode },
    point_radius: { ...point, radiusKm },
  };
  return { areaType, minThreat, ...areaByType[areaType] };
}

export function isAreaChosen({ areaType, countryCode, point }: ProfileFormValues): boolean {
  if (areaType === 'country') return countryCode !== null;
  return areaType === 'current_location' || point !== null;
}
