import { INITIAL_ZOOM, scaleZoom, translateZoom } from './zoom';

const FRAME = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('scaling keeps the content at the focus fixed', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 150 }, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 150,
  });
});

test.each([
  { factor: 0.2, expected: 1 },
  { factor: 40, expected: 5 },
])('a factor of $factor is limited to $expected', ({ factor, expected }) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, FRAME).scale).toBe(expected);
});

test('panning stops at the edge of the content', () => {
  expect(translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
