import * as v from 'valibot';
import { parsePoint, pointSchema, splitCoordinatePair } from './coordinates';

describe('pointSchema', () => {
  it.each(['-1.2921', '-1,2921', ' −1.2921 '])('reads the latitude "%s"', (lat) => {
    expect(parsePoint({ lat, lon: '0' })).toEqual({ lat: -1.2921, lon: 0 });
  });

  it.each([
    ['', '36', 'Latitude is required'],
    ['91', '36', 'Must be between -90 and 90'],
    ['1', '-180.5', 'Must be between -180 and 180'],
    ['1.29 S', '36', 'Use decimal degrees'],
  ])('rejects lat "%s" and lon "%s" with "%s"', (lat, lon, expectedMessage) => {
    const { issues } = v.safeParse(pointSchema, { lat, lon });

    expect(issues?.[0].message).toBe(expectedMessage);
  });
});

describe('splitCoordinatePair', () => {
  it.each([
    ['-1.2921, 36.8219', '-1.2921', '36.8219'],
    ['-1.2921,36.8219', '-1.2921', '36.8219'],
    ['-1.2921 36.8219', '-1.2921', '36.8219'],
    ['-1,2921; 36,8219', '-1,2921', '36,8219'],
    ['-1,2921, 36,8219', '-1,2921', '36,8219'],
  ])('splits "%s"', (text, lat, lon) => {
    expect(splitCoordinatePair(text)).toEqual({ lat, lon });
  });

  it.each(['-1,2921', '-1.2921, ', '1, 2, 3'])('does not split "%s"', (text) => {
    expect(splitCoordinatePair(text)).toBeUndefined();
  });
});
