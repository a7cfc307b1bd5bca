import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { IconLabel } from '@/components/text/IconLabel';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { RADIUS, SIZES } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

export function SearchButton({ hasLabel = false }: { hasLabel?: boolean }): ReactElement {
  const navigation = useNavigation();
  const label = useLocalizer().translate('dashboard.search');
  const openSearch = (): void => navigation.navigate('Search');

  if (!hasLabel) return <IconButton icon="magnify" label={label} onPress={openSearch} />;
  return (
    <LabeledButton aria-label={label} onPress={openSearch}>
      <IconLabel icon="magnify" variant="body">
        {label}
      </IconLabel>
    </LabeledButton>
  );
}

const LabeledButton = styled(Touchable)`
  min-width: 200px;
  min-height: ${SIZES.touchTarget}px;
  justify-content: center;
  padding: 0 12px;
  border-radius: ${RADIUS.control}px;
  background-color: ${selectColor('surfaceMuted')};
`;
