import { createStrokePath, getSignatureFrame } from '@/domain/signature';

function createStroke(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

test('a stroke curves through the midpoints and ends at its last point', () => {
  expect(createStrokePath(createStroke([0, 0], [10, 20], [20, 0]))).toBe(
    'M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 15.0 10.0Q20.0 0.0 20.0 0.0h0.1',
  );
});

test('the frame crops all strokes, with room for the ink', () => {
  const strokes = [createStroke([50, 20], [120, 110]), createStroke([200, 60])];
  expect(getSignatureFrame(strokes)).toEqual({ x: 47, y: 17, width: 156, height: 96 });
});

test('a flat signature lies on the bottom edge of a frame of the minimum height', () => {
  expect(getSignatureFrame([createStroke([50, 100], [150, 100])])).toMatchObject({ y: 31, height: 72 });
});
