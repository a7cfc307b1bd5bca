import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/components/buttons/ActionButton';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ProStore } from '../data/createProStore';

export function PurchaseActions({ store }: { store: ProStore }): ReactElement {
  const { translate } = useLocalizer();
  const { price, activeRequest, loadPrice, sendRequest } = useStore(store);

  return (
    <Column>
      {price.kind === 'unavailable' ? (
        <ActionButton
          icon="refresh"
          label={translate('common.retry')}
          onPress={() => void loadPrice()}
        />
      ) : (
        <ActionButton
          label={
            price.kind === 'available'
              ? translate('pro.unlockForPrice', { price: price.formattedPrice })
              : translate('pro.loadingPrice')
          }
          isLoading={price.kind === 'loading' || activeRequest === 'purchase'}
          onPress={() => void sendRequest('purchase')}
        />
      )}
      <ActionButton
        variant="text"
        label={translate('pro.restorePurchase')}
        isLoading={activeRequest === 'restore'}
        onPress={() => void sendRequest('restore')}
      />
      <AppText variant="fieldLabel" color="textSecondary" align="center">
        {translate('pro.freeFeatures')}
      </AppText>
    </Column>
  );
}
