import { fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/infrastructure/services/deviceServices';
import { openTestServices } from '@test/support/openTestServices';
import { renderComponent } from '@test/support/screens/renderComponent';

import { DateField } from './DateField';
import { ActionButton } from '../buttons/ActionButton';

function FakeDatePicker({ onSelect }: DatePickerProps): ReactElement {
  return <ActionButton label="24" onPress={() => onSelect('2026-12-24')} />;
}

it('reports the date selected in the picker', async () => {
  const onChange = jest.fn();
  const services = await openTestServices({}, { DatePicker: FakeDatePicker });
  await renderComponent(<DateField label="Date" value="2026-12-16" onChange={onChange} />, {
    services,
  });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Date, 16 Dec 2026' }));
  await fireEventAsync.press(screen.getByRole('button', { name: '24' }));

  expect(onChange).toHaveBeenCalledWith('2026-12-24');
});
