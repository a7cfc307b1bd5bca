import { PageSizes } from 'pdf-lib';

import { joinLabels } from '@/core/joinLabels';
import { runSteps } from '@/core/taskControl';
import { formatPeriod } from '@/features/summary/domain/report/formatPeriod';
import type { AppServices } from '@/infrastructure/services/appServices';

import type { ExportContent } from '../../domain/exportContent';
import type { ExportContext } from '../../domain/exportContext';
import { createPageFlow, type PageFlow } from '../pdf/createPageFlow';
import { openPdfCanvas } from '../pdf/openPdfCanvas';
import { TEXT_STYLES } from '../pdf/reportStyles';
import { drawLabel } from '../pdf/textBlocks';

const FOOTER_GAP = 16;

export async function openReport(services: AppServices, content: ExportContent): Promise<PageFlow> {
  const { taxCountry } = content.source.taxSettings.jurisdiction;
  const pageSize = taxCountry === 'US' ? PageSizes.Letter : PageSizes.A4;
  return createPageFlow(await openPdfCanvas(services.pdfFontSource, pageSize));
}

function drawFooter(flow: PageFlow, texts: (string | null)[], pageNumber: string): void {
  const { x, y, width, height } = flow.contentBox;
  const style = TEXT_STYLES.detail;
  const top = y + height + FOOTER_GAP;
  texts.forEach((text, index) => {
    drawLabel(flow, text, style, { x, y: top + index * style.lineHeight, width });
  });
  drawLabel(flow, pageNumber, style, { x, y: top, width, isRightAligned: true });
}

/** Adds the footers, which need the page count, and the metadata. */
export async function saveReport(
  flow: PageFlow,
  { getText, localizer, scope }: ExportContext,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const { pdfDocument, fonts } = flow.canvas;
  const title = joinLabels(getText('common.appName'), formatPeriod(scope.period, localizer));
  const hasReplacedCharacters = Object.values(fonts).some((font) => font.hasReplacedCharacters());
  const footerTexts = [
    joinLabels(title, getText('tax.disclaimer.short')),
    hasReplacedCharacters ? getText('dataExport.report.replacedCharacters') : null,
  ];

  const pages = pdfDocument.getPages();
  await runSteps(pages, signal, (page, index) => {
    flow.canvas.selectPage(page);
    drawFooter(flow, footerTexts, `${index + 1} / ${pages.length}`);
  });

  pdfDocument.setTitle(title);
  pdfDocument.setLanguage(localizer.language);
  return flow.canvas.saveDocument();
}
