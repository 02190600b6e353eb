import { useSelector } from '@tanstack/react-form';
import { useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Field } from '../../../components/form/Field';
import { getFieldError } from '../../../components/form/useAppForm';
import { Column, Row } from '../../../components/Layout';
import { useWrappingStyle } from '../../../hooks/useWrappingStyle';
import { spacing } from '../../../theme';
import { PointPicker } from '../../map/components/PointPicker';
import { formatPoint, parsePoint, splitCoordinatePair, type PointText } from '../coordinates';
import type { IncidentFormApi } from '../useIncidentEditor';
import { SuggestedCountryField } from './SuggestedCountryField';

const MIN_FIELD_WIDTH = 100;

const COORDINATE_INPUT_PROPS = {
  // iOS's numeric keypads have no minus sign.
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

export function LocationFields({ form }: { form: IncidentFormApi }) {
  const point = parsePoint(useSelector(form.store, ({ values }) => values.point));
  const threatLevel = useSelector(form.store, ({ values }) => values.threatLevel);
  const longitudeInput = useRef<TextInput>(null);
  const fieldStyle = useWrappingStyle(MIN_FIELD_WIDTH);

  function setPoint({ lat, lon }: PointText) {
    form.setFieldValue('point.lat', lat);
    form.setFieldValue('point.lon', lon);
  }

  function changeCoordinate(name: 'point.lat' | 'point.lon', text: string) {
    const pair = splitCoordinatePair(text);
    if (!pair) return form.setFieldValue(name, text);
    setPoint(pair);
    // If the pair is being typed, its remaining digits belong to the longitude.
    longitudeInput.current?.focus();
  }

  return (
    <>
      <Field label="Location" hint="Tap the map, or type or paste “latitude, longitude” below.">
        <PointPicker
          point={point}
          threatLevel={threatLevel ?? undefined}
          onChange={(tappedPoint) => setPoint(formatPoint(tappedPoint))}
        />
      </Field>
      <Row wrap gap={spacing.cardGap} align="flex-start">
        <Column style={fieldStyle}>
          <form.AppField name="point.lat">
            {(field) => (
              <field.TextField
                label="Latitude"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => longitudeInput.current?.focus()}
                onChangeText={(text) => changeCoordinate(field.name, text)}
                {...COORDINATE_INPUT_PROPS}
              />
            )}
          </form.AppField>
        </Column>
        <Column style={fieldStyle}>
          <form.AppField name="point.lon">
            {(field) => (
              <field.TextField
                ref={longitudeInput}
                label="Longitude"
                returnKeyType="done"
                onChangeText={(text) => changeCoordinate(field.name, text)}
                {...COORDINATE_INPUT_PROPS}
              />
            )}
          </form.AppField>
        </Column>
      </Row>
      <form.Field name="countryCode">
        {(field) => (
          <SuggestedCountryField
            point={point}
            value={field.state.value}
            onChange={field.handleChange}
            error={getFieldError(field)}
          />
        )}
      </form.Field>
    </>
  );
}
