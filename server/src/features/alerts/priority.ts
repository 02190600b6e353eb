const EXTREME_THREAT_LEVEL = 5;

export const BELOW_EXTREME_FLAG = 'below-extreme';

/** Returns the job options that make the highest threat level run first. */
export function getPriorityOptions(threatLevel: number) {
  return {
    priority: -threatLevel,
    flags: threatLevel < EXTREME_THREAT_LEVEL ? [BELOW_EXTREME_FLAG] : [],
  };
}
