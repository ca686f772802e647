import { screen } from '@testing-library/react-native';
import { Countdown } from '../..';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();
const countdown = <Countdown endsAt="2027-01-11T08:41:00Z" />;

it('shows the time left', async () => {
  const app = await renderApp(api, { element: countdown });

  await app.advanceTime(61_000);

  expect(screen.getByRole('timer')).toHaveTextContent('58:59');
});

it('does not re-render its parent', async () => {
  const Parent = jest.fn(() => countdown);
  const app = await renderApp(api, { element: <Parent /> });

  await app.advanceTime(1000);

  expect(Parent).toHaveBeenCalledTimes(1);
});
