import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { LocationFailure } from './useCurrentAddress';

/** Explains a failed lookup. Otherwise it names the recipient of the coordinates. */
export function LocationNotice({ failure }: { failure: LocationFailure | null }): ReactElement {
  const { translate } = useLocalizer();
  const [openSettings] = useAsyncAction(() => Linking.openSettings(), {
    errorMessage: translate('mileage.location.denied'),
  });

  if (failure === null) {
    const provider = Platform.OS === 'android' ? 'Google' : 'Apple';
    return (
      <AppText variant="fieldLabel" color="textSecondary" style={{ paddingHorizontal: 4 }}>
        {translate('mileage.location.disclosure', { provider })}
      </AppText>
    );
  }

  const settingsAction = { label: translate('common.openSettings'), onPress: openSettings };
  return (
    <Banner
      tone={failure === 'denied' ? 'accent' : 'warning'}
      icon="map-marker-off-outline"
      message={translate(`mileage.location.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
