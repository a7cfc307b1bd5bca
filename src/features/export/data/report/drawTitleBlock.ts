import { joinLabels } from '@/core/joinLabels';
import { getDateRange } from '@/features/summary/domain/period';
import { formatPeriod } from '@/features/summary/domain/report/formatPeriod';
import { listNotices } from '@/features/summary/domain/report/listNotices';

import type { ExportContext } from '../../domain/exportContext';
import type { PageFlow } from '../pdf/createPageFlow';
import { FILL_COLORS, TEXT_STYLES } from '../pdf/reportStyles';
import { BLOCK_GAP, drawLabel, drawNotice, drawParagraph } from '../pdf/textBlocks';

function listScopeLines(context: ExportContext): string[] {
  const { getText, scope, source, totals, entries, trips, folders } = context;
  const { translate, formatDate } = context.localizer;
  const { taxCountry, ruRegime } = source.taxSettings.jurisdiction;
  const { startDate, endDate } = getDateRange(scope.period);
  const folderNames = Array.from(folders.values(), (folder) => folder.name);

  return [
    joinLabels(
      `${formatDate(startDate)} – ${formatDate(endDate)}`,
      getText(`tax.countries.${taxCountry}`),
      ruRegime && getText(`tax.regimes.${ruRegime}.name`),
      totals.currency,
      translate('common.receiptCount', { count: entries.length }),
      trips.length > 0 ? translate('mileage.tripCount', { count: trips.length }) : null,
    ),
    `${getText('dataExport.folders')}: ${folderNames.join(', ')}`,
  ];
}

function listWarningMessages(context: ExportContext): string[] {
  const { translate } = context.localizer;
  const inboxCount = context.totals.inboxReceipts.length;
  const fileProblemCount = context.fileProblems.size;

  const messages = listNotices(context).map((notice) => notice.message);
  if (inboxCount > 0) messages.push(translate('dataExport.inboxWarning', { count: inboxCount }));
  if (fileProblemCount > 0) {
    messages.push(translate('dataExport.fileWarning', { count: fileProblemCount }));
  }
  return messages;
}

export function drawTitleBlock(flow: PageFlow, context: ExportContext): void {
  const { getText, localizer, scope, creationDate } = context;
  const { translate, formatDate } = localizer;
  const creationNote = translate('dataExport.report.created', { date: formatDate(creationDate) });
  const period = formatPeriod(scope.period, localizer);

  drawLabel(flow, creationNote, TEXT_STYLES.secondary, {
    ...flow.contentBox,
    isRightAligned: true,
  });
  drawParagraph(flow, getText('common.appName'), TEXT_STYLES.brand);
  drawParagraph(flow, translate('dataExport.report.title', { period }), TEXT_STYLES.title);
  for (const line of listScopeLines(context)) drawParagraph(flow, line, TEXT_STYLES.secondary);
  flow.y += BLOCK_GAP;

  if (context.isIncomplete) {
    drawParagraph(flow, getText('dataExport.incomplete.title'), TEXT_STYLES.subheading);
    drawNotice(flow, getText('dataExport.incomplete.message'), FILL_COLORS.warning);
  }
  drawNotice(flow, getText('tax.disclaimer.full'), FILL_COLORS.accent);
  for (const message of listWarningMessages(context))
    drawNotice(flow, message, FILL_COLORS.warning);
  flow.y += BLOCK_GAP / 2;
}
