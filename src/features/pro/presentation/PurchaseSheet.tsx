import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SPACING } from '@/infrastructure/theme/metrics';

import { PurchaseActions } from './PurchaseActions';
import { PurchaseBanner } from './PurchaseBanner';
import { PurchaseOffer } from './PurchaseOffer';
import { useProStore } from './useProStore';

export function PurchaseSheet(): ReactElement {
  const { translate } = useLocalizer();
  const store = useProStore();
  const isVisible = useStore(store, (state) => state.deferredAction !== null);
  const closeSheet = useStore(store, (state) => state.discardDeferredAction);

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={closeSheet}
      accessibilityLabel={translate('pro.name')}
      footer={
        <>
          <PurchaseBanner store={store} />
          <PurchaseActions store={store} />
          <AppText
            variant="fieldLabel"
            color="textSecondary"
            align="center"
            style={{ marginTop: -SPACING.cardGap }}
          >
            {translate('pro.freeFeatures')}
          </AppText>
        </>
      }
    >
      <PurchaseOffer onClose={closeSheet} />
    </ModalSheet>
  );
}
