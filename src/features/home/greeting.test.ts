import { getGreeting } from './greeting';

it.each([
  ['04:59', 'Good evening'],
  ['05:00', 'Good morning'],
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])("greets at %s in the device's zone with %p", (clockTime, expected) => {
  expect(getGreeting(new Date(`2027-03-14T${clockTime}+09:00`), 'Asia/Tokyo')).toBe(expected);
});
