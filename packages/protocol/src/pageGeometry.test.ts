import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fitViewport, getVisibleViewport, toPagePoint, toViewPoint } from './pageGeometry';
import { FULL_PAGE_VIEWPORT } from './shares';

const TOLERANCE = 1e-9;
const sizes = fc.record({
  width: fc.integer({ min: 50, max: 5000 }),
  height: fc.integer({ min: 50, max: 5000 }),
});
const fractions = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const intervals = fc.uniqueArray(fractions, { minLength: 2, maxLength: 2 }).map((ends) => ends.sort());
const viewports = fc
  .tuple(intervals, intervals, fc.constantFrom(0, 90, 180, 270))
  .map(([[x, right], [y, bottom], rotation]) => ({ x, y, width: right - x, height: bottom - y, rotation }));

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), { seed: 1 });
}

it('centres a whole page without cropping it', () => {
  const transform = fitViewport(
    FULL_PAGE_VIEWPORT,
    { width: 2000, height: 1000 },
    { width: 400, height: 600 },
  );

  expect(transform).toEqual({ width: 400, height: 200, centerX: 200, centerY: 300, rotation: 0 });
});

it('puts the top-left corner of a page at the top right after a quarter turn', () => {
  const viewport = { ...FULL_PAGE_VIEWPORT, rotation: 90 };

  const transform = fitViewport(viewport, { width: 600, height: 400 }, { width: 400, height: 600 });

  expect(toViewPoint(transform, [0, 0])).toEqual([400, 0]);
});

it('shows the whole viewport in a view of any size', () => {
  assertProperty(viewports, sizes, sizes, (viewport, pageSize, viewSize) => {
    const visible = getVisibleViewport(fitViewport(viewport, pageSize, viewSize), viewSize);

    expect(visible.x).toBeLessThan(viewport.x + TOLERANCE);
    expect(visible.y).toBeLessThan(viewport.y + TOLERANCE);
    expect(visible.x + visible.width).toBeGreaterThan(viewport.x + viewport.width - TOLERANCE);
    expect(visible.y + visible.height).toBeGreaterThan(viewport.y + viewport.height - TOLERANCE);
  });
});

it('restores a view from its visible viewport', () => {
  assertProperty(viewports, sizes, sizes, (viewport, pageSize, viewSize) => {
    const transform = fitViewport(viewport, pageSize, viewSize);

    const restored = fitViewport(getVisibleViewport(transform, viewSize), pageSize, viewSize);

    Object.entries(transform).forEach(([field, value]) => expect(restored[field]).toBeCloseTo(value));
  });
});

it('maps a page point to the view and back', () => {
  assertProperty(viewports, sizes, sizes, fractions, fractions, (viewport, pageSize, viewSize, x, y) => {
    const transform = fitViewport(viewport, pageSize, viewSize);

    expect(toPagePoint(transform, toViewPoint(transform, [x, y]))).toEqual([
      expect.closeTo(x),
      expect.closeTo(y),
    ]);
  });
});
