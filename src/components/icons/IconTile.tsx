import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/core/iconName';
import type { Tone } from '@/infrastructure/theme/colors';

import { Icon } from './Icon';

const TILE_METRICS = {
  20: { iconSize: 14, radius: 6 },
  32: { iconSize: 18, radius: 10 },
  40: { iconSize: 22, radius: 12 },
  48: { iconSize: 26, radius: 12 },
  56: { iconSize: 28, radius: 12 },
};

type TileSize = keyof typeof TILE_METRICS;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: TileSize;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  return (
    <Tile $size={size} $tone={tone}>
      <Icon name={icon} size={TILE_METRICS[size].iconSize} color={`${tone}Text`} />
    </Tile>
  );
}

const Tile = styled.View<{ $size: TileSize; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $size }) => TILE_METRICS[$size].radius}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
