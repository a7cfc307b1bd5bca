import { useState } from 'react';

import { useCurrentYear } from '@/infrastructure/services/useCurrentYear';

import type { FigureSource } from '../domain/figureSource';
import { getInitialTaxYear, listTaxYears } from '../domain/taxYears';

/** The props of a `YearPicker`. */
export interface TaxYearSelection {
  year: number;
  years: number[];
  onChange: (year: number) => void;
}

/** Without `initialYear`, the year follows the filed receipts until the user chooses one. */
export function useTaxYear(source: FigureSource, initialYear?: number): TaxYearSelection {
  const currentYear = useCurrentYear();
  const [chosenYear, setChosenYear] = useState(initialYear);

  return {
    year: chosenYear ?? getInitialTaxYear(source, currentYear),
    years: listTaxYears(source, currentYear),
    onChange: setChosenYear,
  };
}
