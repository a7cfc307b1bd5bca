import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { type Language, LANGUAGES } from '@/core/records/fields';
import { getDeviceLanguage } from '@/infrastructure/localization/getDeviceLanguage';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useDeviceSetting } from './useDeviceSetting';
import { useSaveDeviceSettings } from './useSaveDeviceSettings';

/** Not translated, so that users find their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  ru: 'Русский',
};

export function LanguageRow(): ReactElement {
  const { translate, language: activeLanguage } = useLocalizer();
  const storedLanguage = useDeviceSetting('language');
  const saveDeviceSettings = useSaveDeviceSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = [
    {
      value: null,
      label: translate('settings.deviceLanguage'),
      subtitle: LANGUAGE_NAMES[getDeviceLanguage()],
    },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];

  return (
    <>
      <ListRow
        isCompact
        hasChevron
        icon="translate"
        title={translate('settings.rows.language')}
        value={LANGUAGE_NAMES[activeLanguage]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={translate('settings.rows.language')}
        options={options}
        value={storedLanguage}
        onSelect={(language) => saveDeviceSettings({ language })}
      />
    </>
  );
}
