import { useOpenFigure } from './useOpenFigure';
import type { SummaryLine } from '../domain/report/summaryReport';

type PressHandler = () => void;

/** The handler of a line opens its receipts. A line that is no sum of receipts has none. */
export function useLinePressHandler(): (line: SummaryLine) => PressHandler | undefined {
  const openFigure = useOpenFigure();

  return ({ label, query }) => (query === null ? undefined : () => openFigure(label.text, query));
}
