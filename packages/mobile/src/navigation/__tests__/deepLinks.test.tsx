import { screen } from '@testing-library/react-native';
import { setUpMockApi } from '../../../test/mockApi';
import { renderApp } from '../../../test/renderApp';
import { openLink } from '../../../test/userActions';

const api = setUpMockApi();

it("opens a reminder's tab on a cold start", async () => {
  await renderApp(api, { phone: { initialReminderUrl: 'drumo://parking' } });

  expect(screen.getByRole('tab', { name: 'Parking' })).toBeSelected();
});

it('closes stack screens to show a linked tab', async () => {
  const app = await renderApp(api, { route: 'Account' });

  await openLink(app.device, 'drumo://tickets');

  expect(
    screen.queryByText('Preferences', { includeHiddenElements: true })
  ).toBeNull();
});

it.each([
  'drumo://unknown',
  'drumo://DeleteData',
  'drumo://%E0%A4%A',
  'other://account',
])('ignores %s', async url => {
  const app = await renderApp(api, { tab: 'Tickets' });

  await openLink(app.device, url);

  expect(screen.getByRole('tab', { name: 'Tickets' })).toBeSelected();
});
