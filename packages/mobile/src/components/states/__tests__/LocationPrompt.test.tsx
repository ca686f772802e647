import { fireEvent, screen } from '@testing-library/react-native';
import { LocationPrompt, Text } from '../..';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { useLocation } from '../../../hooks/useLocation';

const api = setUpMockApi();

function LocationExample() {
  const { position } = useLocation();
  return position ? (
    <Text>{position.lat}</Text>
  ) : (
    <LocationPrompt message="Type it." />
  );
}

const element = <LocationExample />;

it('gets a position after asking for permission', async () => {
  await renderApp(api, {
    element,
    phone: { locationPermission: 'undetermined' },
  });

  expect(await screen.findByText('45.6427')).toBeOnTheScreen();
});

it('links to the system settings when permission is refused', async () => {
  const app = await renderApp(api, {
    element,
    phone: { locationPermission: 'blocked' },
  });

  fireEvent.press(await screen.findByText('Open settings'));

  expect(app.device.links.openSettings).toHaveBeenCalledTimes(1);
});

it('says when there is no fix', async () => {
  await renderApp(api, { element, phone: { position: null } });

  expect(
    await screen.findByText("We can't find your location")
  ).toBeOnTheScreen();
});
