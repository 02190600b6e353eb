/** The queue runs lower values first, so the highest threat level leads. */
export function getJobPriority(threatLevel: number): number {
  return -threatLevel;
}
