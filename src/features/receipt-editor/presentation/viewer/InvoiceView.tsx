import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Column } from '@/components/layout/Column';
import { useContentBottomPadding } from '@/components/screen/useContentBottomPadding';
import { AmountText } from '@/components/text/AmountText';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import type { EInvoice } from '@/features/extraction/domain/e-invoice/eInvoice';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { InvoiceSectionView } from './InvoiceSectionView';
import { listInvoiceSections } from '../../domain/listInvoiceSections';

/** Shows an XML invoice, which has no layout of its own. */
export function InvoiceView({ invoice }: { invoice: EInvoice }): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatDate, formatMoney } = localizer;
  const { screenMargin } = useLayout();
  const paddingBottom = useContentBottomPadding();

  return (
    <ScrollView
      contentContainerStyle={{
        width: '100%',
        maxWidth: SIZES.readableWidth,
        alignSelf: 'center',
        gap: SPACING.cardGap,
        paddingTop: SPACING.cardGap,
        paddingHorizontal: screenMargin,
        paddingBottom,
      }}
    >
      <GradientCard>
        <Column gap={2}>
          <AppText variant="label" color="onGradientSecondary" selectable>
            {joinLabels(translate(`editor.invoice.kinds.${invoice.kind}`), invoice.documentNumber)}
          </AppText>
          <AmountText variant="display" color="onGradient">
            {formatMoney(invoice.grossAmount, invoice.currency)}
          </AmountText>
          {invoice.issueDate !== null && (
            <AppText variant="label" color="onGradientSecondary">
              {formatDate(invoice.issueDate)}
            </AppText>
          )}
        </Column>
      </GradientCard>
      {listInvoiceSections(invoice, localizer).map((section) => (
        <InvoiceSectionView key={section.title} section={section} />
      ))}
    </ScrollView>
  );
}
