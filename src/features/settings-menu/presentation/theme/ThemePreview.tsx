import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NetCard } from '@/features/dashboard/presentation/NetCard';
import { useFigureSource } from '@/features/summary/presentation/useFigureSource';
import { useReportContext } from '@/features/summary/presentation/useReportContext';
import { useTaxYear } from '@/features/summary/presentation/useTaxYear';

/** The dashboard's card with the user's own figures, without interaction. */
export function ThemePreview(): ReactElement {
  const source = useFigureSource();
  const { year } = useTaxYear(source);
  const context = useReportContext(source, { period: { type: 'year', year }, area: 'overall' });

  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <NetCard context={context} />
    </View>
  );
}
