import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { getAppVersion } from '@/infrastructure/getAppVersion';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { SectionNote } from './SectionNote';

export function AboutSection(): ReactElement {
  const navigation = useNavigation();
  const { translate } = useLocalizer();

  return (
    <>
      <SectionHeader title={translate('settings.sections.about')} />
      <ListGroup>
        <ListRow
          isCompact
          hasChevron
          icon="shield-check-outline"
          title={translate('settings.rows.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          accessible
          isCompact
          icon="information-outline"
          title={translate('settings.rows.version')}
          value={getAppVersion()}
        />
      </ListGroup>
      <SectionNote>{translate('tax.disclaimer.full')}</SectionNote>
    </>
  );
}
