import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@test/support/screens/renderComponent';

import { Banner } from './Banner';

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

it('announces an error', async () => {
  await renderComponent(<Banner tone="error" message="The password is wrong." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The password is wrong.');
});

it('does not announce a note', async () => {
  await renderComponent(<Banner message="Originals stay on this phone." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
