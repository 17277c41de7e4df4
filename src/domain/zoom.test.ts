import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

test('the content under the focus stays in place', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 50, y: -20 })).toEqual({ scale: 2, x: -50, y: 20 });
});

test('panning stops at the edges of the image', () => {
  const zoom = panZoom(
    { scale: 2, x: 0, y: 0 },
    999,
    999,
    { width: 400, height: 800 },
    { width: 2000, height: 1000 },
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
