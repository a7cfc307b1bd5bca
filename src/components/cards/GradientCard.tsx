import styled from 'styled-components/native';

import { RADIUS } from '@/infrastructure/theme/metrics';

import { Gradient } from './Gradient';

export const GradientCard = styled(Gradient)`
  padding: 16px 20px;
  border-radius: ${RADIUS.sheet}px;
  overflow: hidden;
`;
