import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import type { CustomMileageRate } from '@/core/records/taxSetting';
import type { Vehicle } from '@/core/records/trip';
import { updateTaxSettings } from '@/features/settings/data/taxSettingsStore';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

import {
  addCustomRate,
  type DatedRate,
  findLatestCustomRate,
  removeCustomRates,
} from '../../domain/customRates';
import type { TripUnits } from '../../domain/tripUnits';

interface CustomRate {
  latestRate: CustomMileageRate | null;
  units: TripUnits;
  saveRate: (rate: DatedRate) => Promise<void>;
  resetRate: () => Promise<void>;
}

/** The user's own default rate for `vehicle` in the current tax country. */
export function useCustomRate(vehicle: Vehicle): CustomRate {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess } = useToast();
  const { jurisdiction, mileageRates } = useTaxSettings();
  const scope = { taxCountry: jurisdiction.taxCountry, vehicle };
  const [undoReset] = useAsyncAction(() => updateTaxSettings(services, { mileageRates }));

  return {
    latestRate: findLatestCustomRate(mileageRates, scope),
    units: COUNTRY_PROFILES[scope.taxCountry],

    async saveRate(rate) {
      await updateTaxSettings(services, {
        mileageRates: addCustomRate(mileageRates, { ...scope, ...rate }),
      });
      showSuccess(translate('mileage.rates.saved'));
    },

    async resetRate() {
      await updateTaxSettings(services, { mileageRates: removeCustomRates(mileageRates, scope) });
      showSuccess(translate('mileage.rates.resetDone'), {
        label: translate('common.undo'),
        onPress: undoReset,
      });
    },
  };
}
