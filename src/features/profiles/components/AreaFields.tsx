import { useSelector } from '@tanstack/react-form';
import type { AreaType } from '../../../api/generated/types.gen';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/form/Field';
import { getFieldError, withForm } from '../../../components/form/useAppForm';
import { IconRow } from '../../../components/IconRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CountryField } from '../../destinations/components/CountryField';
import { useLocation } from '../../location/useLocation';
import { profileFormOptions } from '../profileForm';
import { useIsLocationOff } from '../useIsLocationOff';
import { LastLocationNote } from './LocationStatus';
import { PointField } from './PointField';
import { RadiusField } from './RadiusField';

const AREA_OPTIONS: { value: AreaType; label: string }[] = [
  { value: 'current_location', label: 'My location' },
  { value: 'country', label: 'Country' },
  { value: 'point_radius', label: 'Point on map' },
];

function CurrentLocationNotice() {
  const isLocationOff = useIsLocationOff();
  const { enableLocation } = useLocation();

  if (isLocationOff) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        message="This profile needs your location to send alerts."
        action={{ label: 'Turn on', onPress: enableLocation }}
      />
    );
  }
  return (
    <Card>
      <IconRow icon="crosshairs-gps">
        <LastLocationNote />
      </IconRow>
    </Card>
  );
}

export const AreaFields = withForm({
  ...profileFormOptions,
  render: function AreaFields({ form }) {
    const areaType = useSelector(form.store, ({ values }) => values.areaType);
    const radiusKm = useSelector(form.store, ({ values }) => values.radiusKm);

    // Every field stays mounted, so that a change of area type keeps its value and clears its error.
    return (
      <>
        <form.Field name="areaType">
          {(field) => (
            <Field label="Area">
              <SegmentedControl
                options={AREA_OPTIONS}
                value={areaType}
                onChange={field.handleChange}
              />
            </Field>
          )}
        </form.Field>
        {areaType === 'current_location' && <CurrentLocationNotice />}
        <form.Field name="countryCode">
          {(field) =>
            areaType === 'country' && (
              <CountryField
                value={field.state.value}
                error={getFieldError(field)}
                onChange={field.handleChange}
              />
            )
          }
        </form.Field>
        <form.Field name="point">
          {(field) =>
            areaType === 'point_radius' && (
              <PointField
                point={field.state.value}
                radiusKm={radiusKm}
                error={getFieldError(field)}
                onChange={field.handleChange}
              />
            )
          }
        </form.Field>
        <form.Field name="radiusKm">
          {(field) =>
            areaType !== 'country' && (
              <RadiusField radiusKm={radiusKm} onChange={field.handleChange} />
            )
          }
        </form.Field>
      </>
    );
  },
});
