import times from 'lodash/times';
import type { ReactElement } from 'react';

import { SIZES, SPACING } from '@/infrastructure/theme/metrics';

import { SkeletonBlock } from './SkeletonBlock';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { ListGroup } from '../lists/ListGroup';
import { RowDivider } from '../lists/RowDivider';

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <ListGroup>
      {times(rowCount, (index) => (
        <Row key={index} gap={SPACING.rowGap} style={{ paddingLeft: SPACING.rowPadding }}>
          <SkeletonBlock width={40} height={40} radius="control" />
          <Row flex={1} style={{ height: SIZES.row, paddingRight: SPACING.rowPadding }}>
            <Column flex={1} gap={8}>
              <SkeletonBlock width={index % 2 === 0 ? '64%' : '50%'} height={12} />
              <SkeletonBlock width="40%" height={10} />
            </Column>
            <SkeletonBlock width={56} height={12} />
            <RowDivider />
          </Row>
        </Row>
      ))}
    </ListGroup>
  );
}
