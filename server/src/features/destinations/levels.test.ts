import { expect, it } from 'vitest';
import { computeRiskLevel } from './levels.js';

it.each([
  { score: 1, hasRegionalWarning: false, expectedLevel: 1 },
  { score: 1, hasRegionalWarning: true, expectedLevel: 2 },
  { score: 2, hasRegionalWarning: false, expectedLevel: 2 },
  { score: 2, hasRegionalWarning: true, expectedLevel: 3 },
  { score: 3, hasRegionalWarning: false, expectedLevel: 4 },
  { score: 3, hasRegionalWarning: true, expectedLevel: 4 },
  { score: 4, hasRegionalWarning: true, expectedLevel: 5 },
])(
  'gives level $expectedLevel for score $score with hasRegionalWarning $hasRegionalWarning',
  ({ expectedLevel, ...rating }) => {
    expect(computeRiskLevel([rating])).toBe(expectedLevel);
  },
);

it("combines one government's score with another's regional warning", () => {
  expect(computeRiskLevel([{ score: 2 }, { score: 1, hasRegionalWarning: true }])).toBe(3);
});
