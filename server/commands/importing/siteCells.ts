import type { MapNode } from '../../../domain/plan/floorPlan';
import { createLocator, type Site } from '../../../domain/plan/locator';
import { createFloorFinder } from './floorCells';
import { Problem, quoted } from './problems';
import type { ShopRow } from './tenantRows';
import { mapOption, type WordMap } from './WordMap';
import { NOTHING, plain } from './words';

/** What Excel makes of `1-01`, in a workbook and in its CSV. */
const DATE = /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/\d{4}|\d\d?-(jan|feb|mar|apr|ma[yi]|mei|jun|jul|aug|agu|sep|o[ck]t|nov|de[cs]))$/i;
const UNIT_PREFIX = /^(\w+)[-./ ]+\w*\d/;

export interface MallLayout {
  floors: string[];
  nodes: MapNode[];
}

/** Reads a row's floor and unit. A floor that is not written as the mall writes it must agree with the unit. */
export function createSiteReader({ floors, nodes }: MallLayout, words: WordMap): (row: ShopRow) => Site {
  const findFloor = createFloorFinder(floors);
  const locate = createLocator(nodes);
  const isOnPlan = (floor: string, unit: string) => locate({ floor, unit }).nodes.length > 0;

  /** Where the plan has the unit, or else the floor that its number starts with. */
  function floorsOfUnit(unit: string): string[] {
    const planned = floors.filter(floor => isOnPlan(floor, unit));
    return planned.length > 0 ? planned : [findFloor(UNIT_PREFIX.exec(unit)?.[1] ?? '') ?? []].flat();
  }

  function readFloor({ cells, isFloorFromAbove }: ShopRow, unit: string): string {
    const text = plain(cells.floor);
    const ofUnit = floorsOfUnit(unit);
    if (!text && ofUnit[0] && ofUnit.length === 1) return ofUnit[0];
    const floor = words.meaningOf('floor', cells.floor, findFloor, floors);
    const isCertain = !isFloorFromAbove && (text === floor || words.given(text, findFloor));
    if (isCertain || ofUnit.length === 0 || ofUnit.includes(floor)) return floor;
    const remedy = isFloorFromAbove ? "Write the floor in the row's own cell" : `Correct it, or add ${mapOption(text, 'FLOOR')}`;
    const source = `floor ${quoted(text)}${isFloorFromAbove ? ', from a row above,' : ''}`;
    throw new Problem(`${source} reads as ${floor}, but the unit belongs to floor ${ofUnit.join(' or ')}. ${remedy}`);
  }

  return row => {
    const unit = plain(row.cells.unit?.split('\n').map(plain).filter(Boolean).join(', '));
    if (NOTHING.test(unit)) throw new Problem('unit is empty. A kiosk can have the name of a landmark there');
    if (DATE.test(unit)) throw new Problem('Excel has turned the unit into a date. Format the column as text, and enter it again');
    const floor = readFloor(row, unit);
    // A number cell drops the zeros of `07` and `1.10`.
    const spellings = /^\d+$/.test(unit) ? [unit, `0${unit}`, `00${unit}`] : /^\d+[.,]\d$/.test(unit) ? [unit, `${unit}0`] : [];
    return { floor, unit: spellings.find(spelling => isOnPlan(floor, spelling)) ?? unit };
  };
}
