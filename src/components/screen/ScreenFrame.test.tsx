import { screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/screens/renderComponent';

import { ScreenFrame } from './ScreenFrame';
import { ScreenNoticeContext } from './ScreenNotice';
import { Banner } from '../feedback/Banner';

it('shows the provided notice', async () => {
  await renderComponent(
    <ScreenNoticeContext value={<Banner tone="warning" message="Sync paused" />}>
      <ScreenFrame />
    </ScreenNoticeContext>,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Sync paused');
});
