import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { getCenterX, getCenterY, type Size, uniteBoxes } from '@/core/boxes';
import type { Box } from '@/core/records/receiptText';

import type { SourceOutline } from './fieldStatus';

export const LABEL_HEIGHT = 22;
const LABEL_PITCH = LABEL_HEIGHT + 4;
/** The space on each side of the page that is reserved for labels. */
const LABEL_GUTTER = 80;
const VALUE_MARGIN = 14;
const PAGE_TOP_MARGIN = 10;
const OUTLINE_PADDING = 3;
/** The height that the enlarge button occupies in the bottom left corner. */
const BUTTON_CLEARANCE = 54;
/** The page's width in multiples of the width between the gutters. */
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 1.6;

export interface LabeledOutline extends SourceOutline {
  labelSide: 'left' | 'right';
  labelCenterY: number;
}

/** All boxes are in points, relative to the viewport. */
interface PreviewLayout {
  pageBox: Box;
  /** The width that is cut off, or left empty, on each side of the viewport. */
  gutterWidth: number;
  outlines: LabeledOutline[];
}

/** Centers `focusY`, a fraction of the page's height, as far as the page's edges allow. */
function positionPage({ width, height }: Size, focusY: number, viewport: Size): Box {
  const x = (viewport.width - width) / 2;
  const freeHeight = viewport.height - height;
  if (freeHeight > 0) return { x, y: freeHeight / 2, width, height };

  const y = clamp(viewport.height / 2 - focusY * height, freeHeight, PAGE_TOP_MARGIN);
  return { x, y, width, height };
}

/** Scales and moves the page so that all values show. If they cannot, the total has priority. */
function calculatePageBox(page: Size, outlines: readonly SourceOutline[], viewport: Size): Box {
  const aspectRatio = page.height / page.width;
  const maxVisibleWidth = viewport.width - 2 * LABEL_GUTTER;
  if (outlines.length === 0) {
    const width = Math.min(maxVisibleWidth, viewport.height);
    return positionPage({ width, height: width * aspectRatio }, 0, viewport);
  }

  const valuesBox = uniteBoxes(outlines.map(({ box }) => box));
  // The page stays centered, so that the captions opposite the amounts remain visible too.
  const sideMargin = Math.min(valuesBox.x, 1 - valuesBox.x - valuesBox.width);
  const fittingWidth = Math.min(
    (maxVisibleWidth - VALUE_MARGIN) / (1 - 2 * sideMargin),
    (viewport.height - 2 * VALUE_MARGIN) / valuesBox.height / aspectRatio,
  );
  const minWidth = Math.min(maxVisibleWidth, viewport.height) * MIN_ZOOM;
  const width = clamp(fittingWidth, minWidth, maxVisibleWidth * MAX_ZOOM);

  const totalBox = outlines.find(({ fieldName }) => fieldName === 'grossAmount')?.box;
  const focusBox = fittingWidth < minWidth ? (totalBox ?? valuesBox) : valuesBox;
  return positionPage({ width, height: width * aspectRatio }, getCenterY(focusBox), viewport);
}

function projectBox(box: Box, pageBox: Box): Box {
  return {
    x: pageBox.x + box.x * pageBox.width - OUTLINE_PADDING,
    y: pageBox.y + box.y * pageBox.height - OUTLINE_PADDING,
    width: box.width * pageBox.width + 2 * OUTLINE_PADDING,
    height: box.height * pageBox.height + 2 * OUTLINE_PADDING,
  };
}

/** Puts each label level with its outline, as far as the other labels and `maxY` allow. */
function stackLabels(
  outlines: readonly SourceOutline[],
  labelSide: LabeledOutline['labelSide'],
  maxY: number,
): LabeledOutline[] {
  let minCenterY = LABEL_PITCH / 2 + OUTLINE_PADDING;
  return sortBy(outlines, ({ box }) => getCenterY(box)).map((outline, index) => {
    const maxCenterY = maxY - (outlines.length - index - 0.5) * LABEL_PITCH;
    const labelCenterY = clamp(getCenterY(outline.box), minCenterY, maxCenterY);
    minCenterY = labelCenterY + LABEL_PITCH;
    return { ...outline, labelSide, labelCenterY };
  });
}

export function calculatePreviewLayout(
  page: Size,
  outlines: readonly SourceOutline[],
  viewport: Size,
): PreviewLayout {
  const pageBox = calculatePageBox(page, outlines, viewport);
  const visibleOutlines = outlines
    .map((outline) => ({ ...outline, box: projectBox(outline.box, pageBox) }))
    .filter(({ box }) => getCenterY(box) > 0 && getCenterY(box) < viewport.height);
  // Centered values count as left, because amounts usually fill the right side.
  const [rightOutlines, leftOutlines] = partition(
    visibleOutlines,
    ({ box }) => getCenterX(box) > viewport.width / 2 + VALUE_MARGIN,
  );

  return {
    pageBox,
    gutterWidth: Math.max(LABEL_GUTTER, (viewport.width - pageBox.width) / 2),
    outlines: [
      ...stackLabels(leftOutlines, 'left', viewport.height - BUTTON_CLEARANCE),
      ...stackLabels(rightOutlines, 'right', viewport.height - OUTLINE_PADDING),
    ],
  };
}
