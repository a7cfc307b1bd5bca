import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderComponent } from '@test/support/screens/renderComponent';

import { ModalSheet } from './ModalSheet';
import { InputField } from '../forms/InputField';

function createSheet(isVisible: boolean, title = 'Edit folder', onClose = jest.fn()): ReactElement {
  return <ModalSheet isVisible={isVisible} title={title} onClose={onClose} />;
}

it('requests closing from its close button', async () => {
  const onClose = jest.fn();
  await renderComponent(createSheet(true, 'Edit folder', onClose));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('requests closing from the Android back button', async () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderComponent(createSheet(true, 'Edit folder', onClose));
  replacedPlatform.restore();

  const backListener = addEventListener.mock.lastCall?.[1];
  backListener?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides the screen behind it from screen readers', async () => {
  await renderComponent(
    <>
      <InputField label="Merchant" />
      {createSheet(true)}
    </>,
  );

  expect(screen.queryByLabelText('Merchant')).toBeNull();
});

it('exposes only the last opened of two sheets', async () => {
  await renderComponent(
    <>
      {createSheet(false, 'New folder')}
      {createSheet(true, 'Move to')}
    </>,
  );

  await screen.rerenderAsync(
    <>
      {createSheet(true, 'New folder')}
      {createSheet(true, 'Move to')}
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('New folder');
});

it('exposes the lower sheet again when the upper sheet closes', async () => {
  await renderComponent(
    <>
      {createSheet(true, 'Move to')}
      {createSheet(true, 'New folder')}
    </>,
  );

  await screen.rerenderAsync(
    <>
      {createSheet(true, 'Move to')}
      {createSheet(false, 'New folder')}
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Move to');
});

describe('with animations', () => {
  beforeEach(async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
    await renderComponent(createSheet(true, 'Delete 3 receipts?'));
  });

  it('retains its content during the exit animation', async () => {
    await screen.rerenderAsync(createSheet(false, 'Delete 0 receipts?'));

    expect(screen.getByRole('heading', { hidden: true })).toHaveTextContent('Delete 3 receipts?');
  });

  it('unmounts its content after the exit animation', async () => {
    await screen.rerenderAsync(createSheet(false));

    await act(() => jest.advanceTimersByTimeAsync(280));

    expect(screen.queryByRole('heading', { hidden: true })).toBeNull();
  });
});
