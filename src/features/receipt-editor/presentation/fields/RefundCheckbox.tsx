import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Touchable } from '@/components/buttons/Touchable';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { SIZES } from '@/infrastructure/theme/metrics';
import { playHaptic } from '@/infrastructure/theme/playHaptic';

import { toggleRefund } from '../../domain/amountEdits';
import { hasMinusSign } from '../../domain/amountText';
import { useEditor } from '../form/useEditor';
import { useFieldValue } from '../form/useFieldValue';

/** Makes the amounts negative, which the iOS decimal pad cannot do. */
export function RefundCheckbox(): ReactElement {
  const { translate } = useLocalizer();
  const { editValues } = useEditor();
  const isRefund = hasMinusSign(useFieldValue('grossAmount'));
  const label = translate('editor.fields.refund');

  function handlePress(): void {
    playHaptic('selection');
    editValues(toggleRefund);
  }

  return (
    <Container role="checkbox" aria-label={label} aria-checked={isRefund} onPress={handlePress}>
      <AppText variant="label" color={isRefund ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <SelectionMark kind="checkbox" isChecked={isRefund} />
    </Container>
  );
}

const Container = styled(Touchable)`
  min-height: ${SIZES.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;
