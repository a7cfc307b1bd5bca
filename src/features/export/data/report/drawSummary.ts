import { AREAS } from '@/core/records/fields';
import { type FractionControl, runSteps } from '@/core/taskControl';
import type { SummaryLine, SummaryReport } from '@/features/summary/domain/report/summaryReport';
import type { Localizer } from '@/infrastructure/localization/createLocalizer';

import { drawTitleBlock } from './drawTitleBlock';
import type { ExportContext } from '../../domain/exportContext';
import {
  type AreaSummary,
  createAreaSummary,
  createOverviewTable,
} from '../../domain/report/areaSummaries';
import { createProblemTable } from '../../domain/report/receiptTables';
import { createLineTable, createVatTable, formatLabel } from '../../domain/report/summaryTables';
import { createSilentControl } from '../exportProgress';
import type { PageFlow } from '../pdf/createPageFlow';
import { drawTable } from '../pdf/drawTable';
import type { LinePosition } from '../pdf/openPdfCanvas';
import { FILL_COLORS, TEXT_STYLES, type TextStyle } from '../pdf/reportStyles';
import { BLOCK_GAP, drawHeading, drawLabel } from '../pdf/textBlocks';

const CARD_HEIGHT = 98;
const CARD_PADDING = 12;
const CARD_DETAILS_OFFSET = 60;

function drawResultCard(
  flow: PageFlow,
  { result, resultDetails }: SummaryReport,
  { formatMoney }: Localizer,
): void {
  function drawFigure(line: SummaryLine, style: TextStyle, position: LinePosition): void {
    const amountPosition = { ...position, y: position.y + TEXT_STYLES.detail.lineHeight };
    drawLabel(flow, formatLabel(line.label), TEXT_STYLES.detail, position);
    drawLabel(flow, formatMoney(line.amount, line.currency), style, amountPosition);
  }

  const x = flow.contentBox.x + CARD_PADDING;
  const width = flow.contentBox.width - 2 * CARD_PADDING;
  const detailWidth = width / resultDetails.length;

  flow.canvas.fillBox({ ...flow.contentBox, y: flow.y, height: CARD_HEIGHT }, FILL_COLORS.accent);
  drawFigure(result, TEXT_STYLES.figure, { x, y: flow.y + CARD_PADDING, width });
  resultDetails.forEach((line, index) => {
    drawFigure(line, TEXT_STYLES.subheading, {
      x: x + index * detailWidth,
      y: flow.y + CARD_DETAILS_OFFSET,
      width: detailWidth - CARD_PADDING,
    });
  });
  flow.y += CARD_HEIGHT + BLOCK_GAP;
}

async function drawAreaSummary(
  flow: PageFlow,
  { area, report }: AreaSummary,
  localizer: Localizer,
  control: FractionControl,
): Promise<void> {
  if (report === null) return;
  drawHeading(flow, localizer.translate(`common.areas.${area}`), formatLabel(report.title));
  drawResultCard(flow, report, localizer);

  for (const section of report.sections) {
    if (section.kind === 'vatRates')
      await drawTable(flow, createVatTable(section, localizer), control);
    else await drawTable(flow, createLineTable(section, localizer), control);
  }
}

/** Draws the title, the summary of each area, and the receipts that are incomplete. */
export async function drawSummary(
  flow: PageFlow,
  context: ExportContext,
  signal: AbortSignal,
): Promise<void> {
  const control = createSilentControl(signal);
  const summaries: AreaSummary[] = [];
  await runSteps(AREAS, signal, (area) => {
    summaries.push(createAreaSummary(context, area));
  });

  drawTitleBlock(flow, context);
  await drawTable(flow, createOverviewTable(context, summaries), control);
  for (const summary of summaries) await drawAreaSummary(flow, summary, context.localizer, control);

  const problemTable = createProblemTable(context);
  if (problemTable.items.length > 0) {
    drawHeading(flow, context.getText('dataExport.report.problems'));
    await drawTable(flow, problemTable, control);
  }
}
