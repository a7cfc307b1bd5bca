import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import styled from 'styled-components/native';

import { AREA_ICONS } from '@/components/icons/iconNames';
import { COUNTRY_PROFILES } from '@/features/tax/domain/countryProfiles';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { FieldCallout } from './FieldCallout';
import { ReceiptDrawing } from './ReceiptDrawing';
import { SAMPLE_RECEIPT } from './sampleReceipt';
import { useSuggestedCountry } from './useSuggestedCountry';

const CANVAS_WIDTH = 390;
const CANVAS_HEIGHT = 336;
const MIN_HEIGHT = 180;
const MAX_SCALE = 1.6;

/** A receipt with its recognized fields. It scales to the space that its parent leaves. */
export function WelcomeIllustration(): ReactElement {
  const { translate, formatDayAndMonth, formatUnitPrice } = useLocalizer();
  const { currency } = COUNTRY_PROFILES[useSuggestedCountry()];
  const [scale, setScale] = useState<number | null>(null);

  function updateScale({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / CANVAS_WIDTH, layout.height / CANVAS_HEIGHT, MAX_SCALE));
  }

  return (
    <Viewport aria-hidden onLayout={updateScale}>
      {scale !== null && (
        <Canvas style={{ transform: [{ scale }] }}>
          <RotatedLayer>
            <ReceiptDrawing />
          </RotatedLayer>
          <FieldCallout
            icon="calendar-blank-outline"
            tone="accent"
            label={translate('onboarding.callouts.date')}
            value={formatDayAndMonth(SAMPLE_RECEIPT.date)}
            position={{ top: 212, left: 20 }}
          />
          <FieldCallout
            icon="check"
            tone="success"
            label={translate('onboarding.callouts.total')}
            value={formatUnitPrice(SAMPLE_RECEIPT.total, currency)}
            position={{ top: 182, right: 16 }}
          />
          <FieldCallout
            icon={AREA_ICONS.business}
            tone="business"
            label={translate('onboarding.callouts.area')}
            value={translate('common.areas.business')}
            position={{ top: 262, right: 20 }}
          />
        </Canvas>
      )}
    </Viewport>
  );
}

const Viewport = styled.View`
  min-height: ${MIN_HEIGHT}px;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;

const Canvas = styled.View`
  position: absolute;
  width: ${CANVAS_WIDTH}px;
  height: ${CANVAS_HEIGHT}px;
  align-items: center;
  padding-top: 18px;
`;

const RotatedLayer = styled.View`
  transform: rotate(-5deg);
`;
