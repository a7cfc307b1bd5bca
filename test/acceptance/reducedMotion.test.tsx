import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, type ViewStyle } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ChartBar } from '@/features/dashboard/presentation/chart/ChartBar';

import { BUSINESS_FOLDER, createBusinessReceipt } from '../factories/figures';
import { openTestServices } from '../support/openTestServices';
import { pressControl } from '../support/screens/pressControl';
import { renderApp } from '../support/screens/renderApp';

/** No animation frame runs until a test advances the timers. The one expense fills the plot. */
async function openDashboard({ isMotionReduced }: { isMotionReduced: boolean }): Promise<void> {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
  const services = await openTestServices({
    folders: [BUSINESS_FOLDER],
    receipts: [createBusinessReceipt({ grossAmount: 100_000, vatLines: [] })],
  });
  await renderApp(services);
}

function getMaxBarHeight(): number {
  const heights = screen.UNSAFE_getAllByType(ChartBar).map((bar) => {
    const style: ViewStyle = getAnimatedStyle(bar.find((node) => typeof node.type === 'string'));
    return Number(style.height);
  });
  return Math.max(...heights);
}

describe('with reduced motion', () => {
  it('draws the chart at full height in the first frame', async () => {
    await openDashboard({ isMotionReduced: true });

    expect(getMaxBarHeight()).toBe(76);
  });

  it('shows a new total without counting', async () => {
    await openDashboard({ isMotionReduced: true });

    await pressControl('radio', 'Private');

    expect(screen.getByLabelText(/^Net in 2026/)).toHaveTextContent('€0.00');
  });
});

describe('without reduced motion', () => {
  it('starts the chart at zero', async () => {
    await openDashboard({ isMotionReduced: false });

    expect(getMaxBarHeight()).toBe(0);
  });

  it('grows the chart to full height', async () => {
    await openDashboard({ isMotionReduced: false });

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(getMaxBarHeight()).toBe(76);
  });
});
