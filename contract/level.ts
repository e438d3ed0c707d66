export function levelFor(nightsAttended: number): number {
  return Math.floor(Math.sqrt(nightsAttended)) + 1;
}

/** The number of nights attended at which `level` begins. */
export function nightsToReach(level: number): number {
  return (level - 1) ** 2;
}
