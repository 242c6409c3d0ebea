import { fitFigures } from '../src/features/Overview/layout';

test.each([
  [8500, 320, 1, { stacked: false, variant: 'display' }],
  [100_000, 320, 1, { stacked: false, variant: 'title' }],
  [99_999_999, 320, 1, { stacked: true, variant: 'display' }],
  [99_999_999, 430, 1, { stacked: false, variant: 'title' }],
  [412, 430, 2, { stacked: true, variant: 'display' }],
  [99_999_999, 320, 2, { stacked: true, variant: 'title' }],
])('two counts up to %d, at %d pt with text %d times its size, are %j', (largest, width, fontScale, fit) => {
  const row = { largest, columns: 2, spacing: 91, labelWidth: 110, variants: ['display', 'title'] };
  expect(fitFigures({ width, fontScale }, row)).toEqual(fit);
});
