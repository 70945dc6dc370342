import { commandSchemas, fitViewport, FULL_PAGE_VIEWPORT } from '@xinglin/protocol';
import { isWorkletFunction } from 'react-native-worklets';
import { buildPathData, compactPoints } from './strokeGeometry';
import { getZoom, isPageMagnified, panViewport, zoomViewport } from './viewportChanges';

const layout = { pageSize: { width: 2000, height: 2000 }, viewSize: { width: 400, height: 400 } };
const topLeftQuarter = { x: 0, y: 0, width: 0.5, height: 0.5, rotation: 0 };

describe('a viewport', () => {
  it('zooms about the point under the fingers', () => {
    expect(zoomViewport(FULL_PAGE_VIEWPORT, layout, 2, [0, 0])).toEqual(topLeftQuarter);
  });

  it.each([
    [100, 16],
    [0.01, 1],
  ])('limits a zoom by %d to %d', (factor, expected) => {
    expect(getZoom(zoomViewport(topLeftQuarter, layout, factor, [90, 70]), layout)).toBeCloseTo(expected);
  });

  it('pans no further than the edge of the page', () => {
    expect(panViewport(topLeftQuarter, layout, [-9000, 9000])).toEqual({ ...topLeftQuarter, x: 0.5 });
  });

  it("pans along the page's other axis after a quarter turn", () => {
    const viewport = { ...topLeftQuarter, rotation: 90 };

    expect(panViewport(viewport, layout, [200, 0])).toEqual({ ...viewport, y: 0.25 });
  });

  it('is valid for the server at full zoom on a long ECG strip', () => {
    const stripLayout = { ...layout, pageSize: { width: 8192, height: 200 } };

    const viewport = zoomViewport(FULL_PAGE_VIEWPORT, stripLayout, 100, [400, 0]);

    expect(commandSchemas['share.setViewport'].fields.viewport.isValidSync(viewport)).toBe(true);
  });
});

describe('a whole landscape page in a portrait view', () => {
  const ecgLayout = { pageSize: { width: 3508, height: 2480 }, viewSize: { width: 390, height: 640 } };

  it.each([
    [0, false],
    [90, true],
  ])('at %i degrees is magnified: %s', (rotation, expected) => {
    expect(isPageMagnified({ ...FULL_PAGE_VIEWPORT, rotation }, ecgLayout)).toBe(expected);
  });
});

describe('a stroke', () => {
  it('follows the zoom and rotation of its page', () => {
    const transform = { width: 800, height: 800, centerX: 0, centerY: 400, rotation: 90 };

    expect(buildPathData([[[0.25, 0]]], transform)).toBe('M400.0 200.0L400.0 200.0');
  });

  it.each([1, 200, 201, 399, 400, 5000])(
    'of %i points is cut to the limit and keeps its end',
    (pointCount) => {
      const points = compactPoints(
        Array.from({ length: pointCount }, (_, index) => [(index + 1) / pointCount, 0]),
      );

      expect(points.length).toBeLessThanOrEqual(200);
      expect(points.at(-1)).toEqual([1, 0]);
    },
  );
});

// A phone crashes when its UI thread calls any other function. A browser has no such thread.
it.each([fitViewport, zoomViewport, buildPathData])('compiles %p as a worklet', (geometryFunction) => {
  expect(isWorkletFunction(geometryFunction)).toBe(true);
});
