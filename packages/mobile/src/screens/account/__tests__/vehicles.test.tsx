import { screen } from '@testing-library/react-native';
import { createId, createUser, createVehicle } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { fillFields, pressButton } from '../../../../test/userActions';

const api = setUpMockApi();
const vehicle = createVehicle();

beforeEach(async () => {
  api.setResponse('GET /vehicles', { items: [vehicle] });
  await renderApp(api, { route: 'Vehicles', user: createUser() });
});

async function addPlate(plate: string) {
  await pressButton('Add a vehicle');
  await fillFields({ 'Number plate': plate });
  await pressButton('Save');
}

async function removeSavedVehicle() {
  await pressButton('Remove BV 12 ABC');
  await pressButton('Remove');
}

it('lists a plate typed with dashes in lower case', async () => {
  api.setHandler('POST /vehicles', ({ body }) => ({
    body: { id: createId(3), ...body },
  }));

  await addPlate('cj-07-xyz');

  expect(await screen.findByText('CJ 07 XYZ')).toBeOnTheScreen();
});

it('explains a plate that is too short', async () => {
  await addPlate('B 1');

  expect(
    await screen.findByText('A plate has 4 to 10 letters and digits.')
  ).toBeOnTheScreen();
});

it('explains a duplicate', async () => {
  api.setProblem('POST /vehicles', 409, 'vehicle_duplicate');

  await addPlate('BV12ABC');

  expect(
    await screen.findByText("You've already saved this plate")
  ).toBeOnTheScreen();
});

it('removes a vehicle after confirmation', async () => {
  api.setResponse(`DELETE /vehicles/${vehicle.id}`, undefined, 204);

  await removeSavedVehicle();

  expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
});

it('says why a parked vehicle cannot be removed', async () => {
  api.setProblem(`DELETE /vehicles/${vehicle.id}`, 409, 'vehicle_parked');

  await removeSavedVehicle();

  expect(
    await screen.findByText('This vehicle is parked right now')
  ).toBeOnTheScreen();
});
