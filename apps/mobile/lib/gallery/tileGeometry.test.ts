import fc from 'fast-check';
import { groupByKey } from '../collections';
import { findNearestCellIndex, getVideoFit, layOutTiles, TILE_GAP } from './tileGeometry';

const AREAS = {
  'an upright phone': { width: 378, height: 680 },
  'a sideways phone': { width: 832, height: 250 },
  'an upright tablet': { width: 808, height: 1020 },
  'a sideways tablet': { width: 1168, height: 660 },
  'a sideways tablet with its side panel open': { width: 822, height: 660 },
};

const layOut = (tileCount, area) => layOutTiles([...'abcdefghi'.slice(0, tileCount)], area);
const anyLength = fc.integer({ min: 200, max: 1400 });
const anyArea = fc.record({ width: anyLength, height: anyLength });
const anyTileCount = fc.integer({ min: 1, max: 9 });

it.each([
  [2, 'an upright phone', [1, 1]],
  [3, 'an upright phone', [1, 2]],
  [4, 'an upright phone', [2, 2]],
  [4, 'a sideways phone', [4]],
  [5, 'an upright tablet', [2, 3]],
  [3, 'a sideways tablet', [3]],
  [9, 'an upright tablet', [3, 3, 3]],
  [9, 'a sideways tablet', [4, 5]],
  [9, 'a sideways tablet with its side panel open', [3, 3, 3]],
])('lays out %i tiles on %s in rows of %j', (tileCount, areaName, expectedRowLengths) => {
  const rows = groupByKey(layOut(tileCount, AREAS[areaName]), ({ frame }) => String(frame.top));

  expect([...rows.values()].map((row) => row.length)).toEqual(expectedRowLengths);
});

it.each([
  ['an upright phone', 'cover'],
  ['a sideways phone', 'contain'],
  ['a sideways tablet', 'contain'],
])('fits the video of a single tile on %s with %s', (areaName, expectedFit) => {
  expect(getVideoFit(AREAS[areaName])).toBe(expectedFit);
});

it('leaves no empty cell', () => {
  const property = fc.property(anyTileCount, anyArea, (tileCount, area) => {
    const getSurface = ({ width, height }) => (width + TILE_GAP) * (height + TILE_GAP);

    const coveredSurface = layOut(tileCount, area).reduce((sum, { frame }) => sum + getSurface(frame), 0);

    expect(coveredSurface).toBeCloseTo(getSurface(area));
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ['inside a tile', 300, 100, 1],
  ['outside the grid', -50, 900, 2],
])('finds the nearest cell to a point %s', (_description, x, y, expectedIndex) => {
  expect(findNearestCellIndex(layOut(4, AREAS['an upright phone']), x, y)).toBe(expectedIndex);
});
