import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import { RADIUS, SHADOWS, SIZES } from '@/infrastructure/theme/metrics';
import { playHaptic } from '@/infrastructure/theme/playHaptic';
import { selectColor } from '@/infrastructure/theme/selectColor';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';

interface SegmentPickerProps<TValue> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: TValue; label: string; icon?: IconName }[];
  value: TValue | null;
  onChange: (value: TValue) => void;
}

export function SegmentPicker<TValue extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentPickerProps<TValue>): ReactElement {
  const { isStacked } = useLayout();

  function selectValue(selectedValue: TValue): void {
    if (selectedValue === value) return;
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <Track role="radiogroup" aria-label={label} $isStacked={isStacked}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
          >
            <SegmentContent
              gap={6}
              justify="center"
              $isSelected={isSelected}
              style={isSelected && { boxShadow: SHADOWS.segment }}
            >
              {option.icon && (
                <Icon
                  name={option.icon}
                  size={16}
                  color={isSelected ? 'accentText' : 'textSecondary'}
                />
              )}
              <AppText
                variant="label"
                weight={isSelected ? 600 : 500}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </SegmentContent>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  padding: 0 4px;
  border-radius: ${RADIUS.control}px;
  background-color: ${selectColor('surfaceMuted')};
`;

/** Segments start at their content's width, so that one long label does not wrap. */
const Segment = styled(Touchable)`
  min-width: ${SIZES.touchTarget}px;
  flex-grow: 1;
  flex-shrink: 1;
  padding: 4px 0;
`;

const SegmentContent = styled(Row)<{ $isSelected: boolean }>`
  min-height: 36px;
  flex-grow: 1;
  padding: 0 6px;
  border-radius: ${RADIUS.small}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'surfaceRaised' : 'surfaceMuted']};
`;
