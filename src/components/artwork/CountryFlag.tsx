import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { TaxCountry } from '@/core/records/fields';
import { RADIUS } from '@/infrastructure/theme/metrics';

const FLAG_SIZE = 28;
const WHITE = '#FFFFFF';
const US_CANTON_COLOR = '#2B3F7E';

/** Horizontal stripes of equal height, from the top. */
const STRIPE_COLORS: Record<TaxCountry, string[]> = {
  DE: ['#1F1F1F', '#DD0000', '#FFCE00'],
  ES: ['#C60B1E', '#FFC400', '#FFC400', '#C60B1E'],
  US: times(7, (index) => (index % 2 === 0 ? '#C8313E' : WHITE)),
  RU: [WHITE, '#1C4DB3', '#D52B1E'],
};

export function CountryFlag({ country }: { country: TaxCountry }): ReactElement {
  const { colors } = useTheme();
  const stripeColors = STRIPE_COLORS[country];

  return (
    <View
      aria-hidden
      style={{
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.full,
        overflow: 'hidden',
      }}
    >
      <Svg width={FLAG_SIZE} height={FLAG_SIZE}>
        {stripeColors.map((color, index) => (
          <Rect
            key={index}
            y={(index * FLAG_SIZE) / stripeColors.length}
            width={FLAG_SIZE}
            height={FLAG_SIZE}
            fill={color}
          />
        ))}
        {country === 'US' && (
          <>
            <Rect width={15} height={16} fill={US_CANTON_COLOR} />
            {times(9, (index) => (
              <Circle
                key={index}
                cx={4 + (index % 3) * 4}
                cy={5 + Math.floor(index / 3) * 4}
                r={0.8}
                fill={WHITE}
              />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}
