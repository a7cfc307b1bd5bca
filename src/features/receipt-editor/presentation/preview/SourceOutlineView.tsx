import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import styled from 'styled-components/native';

import { AppText } from '@/components/text/AppText';
import { getCenterY, type Size } from '@/core/boxes';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { createColors } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/metrics';

import { LABEL_HEIGHT, type LabeledOutline } from '../../domain/previewLayout';
import { useTaxName } from '../form/useTaxName';

/** The page is light in every theme, and so are its annotations. */
const COLORS = createColors('navy', 'light');
const STATUS_TONES = { recognized: 'accent', exact: 'success', lowConfidence: 'warning' } as const;
const LABEL_GAP = 5;

interface SourceOutlineViewProps {
  outline: LabeledOutline;
  gutterWidth: number;
  viewport: Size;
}

export function SourceOutlineView({
  outline: { fieldName, status, box, labelSide, labelCenterY },
  gutterWidth,
  viewport,
}: SourceOutlineViewProps): ReactElement {
  const { translate } = useLocalizer();
  const taxName = useTaxName();
  const tone = STATUS_TONES[status];
  const outlineColor = COLORS[`${status}Outline`];
  const isLeft = labelSide === 'left';
  const slotWidth = gutterWidth - LABEL_GAP;

  return (
    <>
      <Svg {...viewport} style={StyleSheet.absoluteFill}>
        <Rect
          {...box}
          rx={4}
          fill={outlineColor}
          fillOpacity={0.1}
          stroke={outlineColor}
          strokeWidth={1.5}
          strokeDasharray={status === 'lowConfidence' ? '4 3' : undefined}
        />
        <Line
          x1={isLeft ? slotWidth : viewport.width - slotWidth}
          y1={labelCenterY}
          x2={isLeft ? box.x : box.x + box.width}
          y2={getCenterY(box)}
          stroke={outlineColor}
        />
      </Svg>
      <LabelSlot
        style={{
          [labelSide]: 0,
          top: labelCenterY - LABEL_HEIGHT / 2,
          width: slotWidth,
          alignItems: isLeft ? 'flex-end' : 'flex-start',
        }}
      >
        <Label style={{ backgroundColor: COLORS[`${tone}Tint`] }}>
          <AppText
            variant="tabLabel"
            weight={600}
            numberOfLines={1}
            style={{ color: COLORS[`${tone}Text`] }}
          >
            {translate(
              fieldName === 'vatLines'
                ? `editor.taxNames.${taxName}.shortName`
                : `editor.fields.${fieldName}`,
            )}
          </AppText>
        </Label>
      </LabelSlot>
    </>
  );
}

const LabelSlot = styled.View`
  position: absolute;
`;

const Label = styled.View`
  max-width: 100%;
  height: ${LABEL_HEIGHT}px;
  justify-content: center;
  padding: 0 8px;
  border-radius: ${RADIUS.full}px;
`;
