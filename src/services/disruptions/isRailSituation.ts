import type { Affects } from './parseAffects';

const RAIL_LINE_PATTERN = /^(S|SN|R|RE|RL|IR|IC|ICE|EC|TGV|RJX|NJ|TER|PE) ?\d*$/;
/** SBB, BLS and SOB, by business organisation id and by operator number. */
const RAIL_OPERATOR_IDS = ['100001', '100015', '100061', '11', '33', '82'];

/** `operatorRef` is `ch:1:sboid:100001`, `85:11` or `11`. */
function isRailOperator(operatorRef: string): boolean {
  return RAIL_OPERATOR_IDS.includes(operatorRef.slice(operatorRef.lastIndexOf(':') + 1));
}

/** `situationId` is `ch:1:sstid:<business organisation id>:<own id>`. */
function isPublishedByRailOperator(situationId: string): boolean {
  return RAIL_OPERATOR_IDS.includes(situationId.split(':')[3]);
}

/** Bus and tram stops are named "Town, Stop", and railway stations have no comma. */
function isStationName(stopName: string): boolean {
  return !stopName.includes(',');
}

/** The feed holds all modes and rarely states one, so rail is inferred from the most specific evidence present. */
export function isRailSituation(situationId: string, affects: Affects): boolean {
  const { vehicleModes, lines, operatorRefs, stopNames } = affects;
  if (vehicleModes.length > 0) return vehicleModes.some((mode) => /rail/i.test(mode));
  if (lines.some((line) => RAIL_LINE_PATTERN.test(line))) return true;
  if (operatorRefs.length > 0) return operatorRefs.some(isRailOperator);
  if (isPublishedByRailOperator(situationId)) return true;
  return lines.length === 0 && stopNames.length > 0 && stopNames.every(isStationName);
}
