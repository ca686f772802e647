import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from '../..';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

it('reloads the app after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderApp(api, { element: <Content /> });
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await fireEventAsync.press(screen.getByText('Reload'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
