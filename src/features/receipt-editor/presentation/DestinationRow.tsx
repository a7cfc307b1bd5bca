import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useFolderPicker } from './fields/useFolderPicker';
import { useShareLabel } from './fields/useShareLabel';

/** Shows where Save puts the receipt while the folder field is off screen. */
export function DestinationRow(): ReactElement {
  const { translate } = useLocalizer();
  const { isStacked } = useLayout();
  const { area, folder, openPicker, pickerSheet } = useFolderPicker();
  const areaLabel = useShareLabel() ?? translate(`common.areas.${area}`);
  const folderName = folder?.name ?? translate('navigation.tabs.Inbox');

  return (
    <>
      <Container
        aria-label={translate('editor.destination.label', { folder: folderName })}
        onPress={openPicker}
      >
        <Icon name={folder ? 'folder-move-outline' : 'inbox-outline'} color={`${area}Text`} />
        <Column flex={1}>
          <AppText variant="label" weight={400} color="textSecondary" numberOfLines={1}>
            {!isStacked && `${areaLabel} › `}
            <AppText variant="label">{folderName}</AppText>
          </AppText>
        </Column>
        <AppText variant="label" weight={600} color="accentText">
          {translate(
            folder || isStacked ? 'editor.destination.change' : 'editor.destination.choose',
          )}
        </AppText>
      </Container>
      {pickerSheet}
    </>
  );
}

const Container = styled(Touchable)`
  min-height: 46px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;
