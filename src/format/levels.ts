export const LEVELS = [1, 2, 3, 4, 5];

const LEVEL_NAMES = ['Low', 'Moderate', 'Medium', 'High', 'Extreme'];

export function getLevelName(level: number): string {
  return LEVEL_NAMES[level - 1] ?? 'Unknown';
}

/** For screen readers: "Level 4, High". */
export function describeLevel(level: number): string {
  return `Level ${level}, ${getLevelName(level)}`;
}
