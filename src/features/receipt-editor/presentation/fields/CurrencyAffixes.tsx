import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Row } from '@/components/layout/Row';
import { AppText, type AppTextProps } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useFieldValue } from '../form/useFieldValue';

const ZERO_AMOUNT = /(0[.,]?0*)/;
/** Room for the caret, and for a typed digit until the next layout. */
const INPUT_OVERHANG = 24;

interface CurrencyAffixesProps extends Pick<AppTextProps, 'variant' | 'weight' | 'color'> {
  /** The input's text. An invisible copy in the same font gives the input its width. */
  text: string;
  children: ReactElement;
}

/** Puts the currency sign directly before or after an amount input, as the language does. */
export function CurrencyAffixes({
  text,
  color,
  children,
  ...fontProps
}: CurrencyAffixesProps): ReactElement {
  const { formatMoney } = useLocalizer();
  const [prefix, placeholder, suffix] = formatMoney(0, useFieldValue('currency')).split(
    ZERO_AMOUNT,
  );
  const textProps: AppTextProps = {
    ...fontProps,
    'aria-hidden': true,
    numberOfLines: 1,
    color: text === '' ? 'textSecondary' : color,
  };

  return (
    <Row style={{ flexShrink: 1, marginVertical: -1 }}>
      <Affix {...textProps}>{prefix}</Affix>
      <InputSlot>
        <AppText {...textProps} style={{ opacity: 0 }}>
          {text || placeholder}
        </AppText>
        <InputOverlay>{children}</InputOverlay>
      </InputSlot>
      <Affix {...textProps}>{suffix}</Affix>
    </Row>
  );
}

const Affix = styled(AppText)`
  flex-shrink: 0;
`;

const InputSlot = styled.View`
  flex-shrink: 1;
`;

const InputOverlay = styled.View`
  position: absolute;
  top: 0;
  right: ${-INPUT_OVERHANG}px;
  bottom: 0;
  left: 0;
  justify-content: center;
`;
