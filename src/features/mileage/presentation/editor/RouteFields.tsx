import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Card } from '@/components/cards/Card';
import { RADIUS } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { AddressField } from './AddressField';
import { LocationNotice } from './LocationNotice';
import { useCurrentAddress } from './useCurrentAddress';
import type { TripForm } from './useTripForm';

export function RouteFields({ form }: { form: TripForm }): ReactElement {
  const currentAddress = useCurrentAddress(form);

  return (
    <>
      <Card padding={0} style={{ borderRadius: RADIUS.control }}>
        <AddressField form={form} name="from" currentAddress={currentAddress} />
        <Divider>
          <MarkerConnector />
        </Divider>
        <AddressField form={form} name="to" currentAddress={currentAddress} />
      </Card>
      <LocationNotice failure={currentAddress.failure} />
    </>
  );
}

const Divider = styled.View`
  z-index: 1;
  height: 1px;
  margin-left: 42px;
  background-color: ${selectColor('border')};
`;

const MarkerConnector = styled.View`
  position: absolute;
  top: -14px;
  left: -19px;
  width: 2px;
  height: 29px;
  border-radius: 1px;
  background-color: ${selectColor('border')};
`;
