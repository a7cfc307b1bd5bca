import type { SourceOutline } from './fieldStatus';
import { calculatePreviewLayout } from './previewLayout';

const VIEWPORT = { width: 360, height: 224 };
const PAGE = { width: 600, height: 1200 };

function createOutline(fieldName: SourceOutline['fieldName'], y: number): SourceOutline {
  return { fieldName, status: 'recognized', box: { x: 0.7, y, width: 0.2, height: 0.02 } };
}

it('frames values that are at the bottom of the page', () => {
  const outlines = [createOutline('grossAmount', 0.7), createOutline('date', 0.95)];

  expect(calculatePreviewLayout(PAGE, outlines, VIEWPORT).outlines).toHaveLength(2);
});

it('frames the total of a receipt that is too long to fit', () => {
  const outlines = [createOutline('merchant', 0), createOutline('grossAmount', 0.9)];

  const layout = calculatePreviewLayout({ width: 400, height: 2200 }, outlines, VIEWPORT);

  expect(layout.outlines).toMatchObject([{ fieldName: 'grossAmount' }]);
});

it('separates the labels of adjacent values', () => {
  const outlines = [createOutline('grossAmount', 0.5), createOutline('vatLines', 0.52)];

  const layout = calculatePreviewLayout(PAGE, outlines, VIEWPORT);

  expect(layout.outlines.map(({ labelCenterY }) => Math.round(labelCenterY))).toEqual([107, 133]);
});
