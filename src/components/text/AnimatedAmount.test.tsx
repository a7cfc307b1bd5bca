import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@test/support/screens/renderComponent';

import { AnimatedAmount } from './AnimatedAmount';

async function renderAmountChange({
  isMotionReduced,
}: {
  isMotionReduced: boolean;
}): Promise<void> {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  await renderComponent(<AnimatedAmount amount={100} formatAmount={String} />);
  await screen.rerenderAsync(<AnimatedAmount amount={900} formatAmount={String} />);
}

it('shows a new amount at once with reduced motion', async () => {
  await renderAmountChange({ isMotionReduced: true });

  expect(screen.getByText('900')).toBeOnTheScreen();
});

it('starts counting from the previous amount', async () => {
  await renderAmountChange({ isMotionReduced: false });

  expect(screen.getByText('100')).toBeOnTheScreen();
});

it('ends counting at the exact amount', async () => {
  await renderAmountChange({ isMotionReduced: false });

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.getByText('900')).toBeOnTheScreen();
});
