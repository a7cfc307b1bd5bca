import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { LogoMark } from '@/components/artwork/LogoMark';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Gradient } from '@/components/cards/Gradient';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { IconLabel } from '@/components/text/IconLabel';
import { useDeviceSetting } from '@/features/settings/presentation/useDeviceSetting';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES, SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { SidebarTab } from './SidebarTab';
import { TabList } from './TabList';
import { type NavigationBarProps, useTabItems } from './useTabItems';

const SIDEBAR_WIDTH = 220;

export function NavigationSidebar(props: NavigationBarProps): ReactElement {
  const { insets, onScanPress } = props;
  const { translate } = useLocalizer();
  const syncMode = useDeviceSetting('syncMode');
  const tabItems = useTabItems(props);

  return (
    <Container
      style={{
        width: SIDEBAR_WIDTH + insets.left,
        paddingTop: Math.max(insets.top, SPACING.rowGap),
        paddingLeft: insets.left,
        paddingBottom: insets.bottom + SPACING.screenMargin,
      }}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, gap: 16, paddingHorizontal: SPACING.screenMargin }}
      >
        <Brand gap={10}>
          <AppIcon>
            <LogoMark height={21} />
          </AppIcon>
          <AppText variant="heading" weight={700} maxFontSizeMultiplier={1.3}>
            {translate('common.appName')}
          </AppText>
        </Brand>
        <ActionButton
          icon="line-scan"
          label={translate('navigation.addReceipt')}
          onPress={onScanPress}
        />
        <TabList gap={4} style={{ flexGrow: 1, paddingTop: 4 }}>
          {tabItems.map((tabItem) => (
            <SidebarTab key={tabItem.label} {...tabItem} />
          ))}
        </TabList>
        <Column style={{ paddingHorizontal: SPACING.rowGap }}>
          {syncMode === 'off' ? (
            <IconLabel icon="shield-check-outline">
              {translate('navigation.storedOnDevice')}
            </IconLabel>
          ) : (
            <IconLabel icon="sync">{translate(`sync.activeMode.${syncMode}`)}</IconLabel>
          )}
        </Column>
      </ScrollView>
    </Container>
  );
}

const Container = styled.View`
  border-right-width: 1px;
  border-right-color: ${selectColor('border')};
  background-color: ${selectColor('surface')};
`;

const Brand = styled(Row)`
  min-height: ${SIZES.header}px;
  padding: 0 4px;
`;

const AppIcon = styled(Gradient)`
  width: 36px;
  height: 36px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.small}px;
  overflow: hidden;
`;
