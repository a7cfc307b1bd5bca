import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { G, Path, Rect, Text, type TextProps } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { SAMPLE_RECEIPT } from './sampleReceipt';

const WIDTH = 200;
const HEIGHT = 286;
const LEFT_X = 14;
const CENTER_X = WIDTH / 2;
const RIGHT_X = WIDTH - LEFT_X;
const TEXT_COLOR = '#2B2F38';
const FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

const PAPER_PATH = `M0 0h${WIDTH}v${HEIGHT}${'l-5-5-5 5'.repeat(WIDTH / 10)}z`;
const QR_FINDER_PATH =
  'M1 1h12v12H1zM29 1h12v12H29zM1 29h12v12H1zM6 6h2v2H6zM34 6h2v2h-2zM6 34h2v2H6z';
const QR_DATA_PATH =
  'M17 0v42M21 3v39M25 1v41M0 17h42M3 21h39M1 25h41M17 29h25M20 33h22M18 37h24M22 41h20M31 18v24M39 21v21';

function PrintedText(textProps: TextProps): ReactElement {
  return <Text fill={TEXT_COLOR} fontFamily={FONT_FAMILY} fontSize={9.5} {...textProps} />;
}

export function ReceiptDrawing(): ReactElement {
  const { colors } = useTheme();
  const { translate, formatPlainDecimal } = useLocalizer();
  const amountLines = [
    ...SAMPLE_RECEIPT.items.map((item, index) => ({ ...item, y: 84 + index * 14, isBold: false })),
    { name: 'total', price: SAMPLE_RECEIPT.total, y: 134, isBold: true },
    { name: 'tax', price: SAMPLE_RECEIPT.tax, y: 154, isBold: false },
  ] as const;

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Path d={PAPER_PATH} fill={colors.paper} />
      <G
        fill={colors.accent}
        fillOpacity={0.16}
        stroke={colors.recognizedOutline}
        strokeWidth={1.5}
      >
        <Rect x={9} y={52} width={56} height={16} rx={4} />
        <Rect x={143} y={120} width={49} height={20} rx={4} />
      </G>
      <PrintedText x={CENTER_X} y={25} textAnchor="middle" fontSize={12} fontWeight="bold">
        {translate('onboarding.receipt.merchant')}
      </PrintedText>
      <PrintedText x={CENTER_X} y={40} textAnchor="middle" fontSize={8}>
        {translate('onboarding.receipt.address')}
      </PrintedText>
      <PrintedText x={LEFT_X} y={63.5}>
        {translate('onboarding.receipt.date')}
      </PrintedText>
      <PrintedText x={RIGHT_X} y={63.5} textAnchor="end">
        {translate('onboarding.receipt.number')}
      </PrintedText>
      {amountLines.map(({ name, price, y, isBold }) => {
        const lineProps = isBold ? { y, fontSize: 12, fontWeight: 'bold' } : { y };
        return (
          <Fragment key={name}>
            <PrintedText x={LEFT_X} {...lineProps}>
              {translate(`onboarding.receipt.${name}`)}
            </PrintedText>
            <PrintedText x={RIGHT_X} textAnchor="end" {...lineProps}>
              {formatPlainDecimal(price)}
            </PrintedText>
          </Fragment>
        );
      })}
      <G transform="translate(79 180)" fill="none" stroke={TEXT_COLOR} strokeWidth={2.4}>
        <Path d={QR_FINDER_PATH} />
        <Path d={QR_DATA_PATH} strokeDasharray="4 2 2 4 6 2 2 3" />
      </G>
      <PrintedText x={CENTER_X} y={252} textAnchor="middle">
        {translate('onboarding.receipt.footer')}
      </PrintedText>
    </Svg>
  );
}
