import { computeBounds, computeDistance } from './geography';
import {
  computeScaleBar,
  fitBounds,
  panCamera,
  projectToScreen,
  scaleCamera,
  unprojectFromScreen,
} from './viewport';

const SIZE = { width: 400, height: 600 };
const VIEWPORT = { center: { lat: 30.6, lng: 119.7 }, zoom: 12.5, ...SIZE };

const matchPixel = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

test('panning moves the content by the offset', () => {
  const camera = panCamera(VIEWPORT, { x: 30, y: -50 });

  expect(projectToScreen({ ...camera, ...SIZE }, VIEWPORT.center)).toEqual(matchPixel(230, 250));
});

test('a pinch keeps the coordinate under the fingers', () => {
  const focus = { x: 70, y: 500 };

  const camera = scaleCamera(VIEWPORT, 3, focus);

  expect(projectToScreen({ ...camera, ...SIZE }, unprojectFromScreen(VIEWPORT, focus))).toEqual(
    matchPixel(70, 500),
  );
});

test('fitting puts the outermost coordinate at the padding', () => {
  const coordinates = [
    { lat: 30.6, lng: 119.5 },
    { lat: 30.6, lng: 119.9 },
  ];

  const camera = fitBounds(computeBounds(coordinates), SIZE);

  expect(projectToScreen({ ...camera, ...SIZE }, coordinates[0])).toEqual(matchPixel(76, 300));
});

test('fitting one coordinate stops at street level', () => {
  expect(fitBounds(computeBounds([VIEWPORT.center]), SIZE).zoom).toBe(16);
});

test('the scale bar spans the distance that it names', () => {
  const { distanceM, width } = computeScaleBar(VIEWPORT, 100);

  const barEnd = unprojectFromScreen(VIEWPORT, { x: 200 + width, y: 300 });

  expect(computeDistance(VIEWPORT.center, barEnd)).toBeCloseTo(distanceM, 1);
});
