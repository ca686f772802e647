import { describe, expect } from 'vitest';
import { createDriver, publishZones } from '../parking/support.js';
import { it } from '../support/fixtures.js';
import { createRider } from '../support/riders.js';

async function addVehicle(rider, plate = 'BV12ABC') {
  return (await rider.post('/vehicles', { plate })).json();
}

async function listVehicles(rider) {
  return (await rider.get('/vehicles')).json().items;
}

describe('POST /vehicles', () => {
  it.for([
    ['bv 12 abc', 'BV12ABC'],
    ['BV-12-ABC', 'BV12ABC'],
    [' b\u00a0101–ioa ', 'B101IOA'],
    ['TÜ·AB 123', 'TUAB123'],
  ])('stores the plate %s as %s', async ([plate, expected], { rider }) => {
    expect((await addVehicle(rider, plate)).plate).toBe(expected);
  });

  it.for(['B 1', 'BV 123456 ABC', 'ВН 1234 АА'])(
    'refuses the plate %s',
    async (plate, { rider }) => {
      expect((await addVehicle(rider, plate)).code).toBe('invalid_request');
    }
  );

  it('refuses a duplicate, however it is typed', async ({ rider }) => {
    await addVehicle(rider, 'BV12ABC');

    expect((await addVehicle(rider, 'bv-12-abc')).code).toBe(
      'vehicle_duplicate'
    );
  });

  it('lets two riders save the same plate', async ({ server, rider }) => {
    await addVehicle(await createRider(server));

    expect((await addVehicle(rider)).plate).toBe('BV12ABC');
  });

  it('refuses a 21st vehicle', async ({ rider }) => {
    for (let index = 0; index < 20; index++) {
      await addVehicle(rider, `BV${index}ABC`);
    }

    expect((await addVehicle(rider, 'B99XYZ')).code).toBe(
      'vehicle_limit_reached'
    );
  });
});

describe('GET /vehicles', () => {
  it("omits another rider's vehicles", async ({ server, rider }) => {
    await addVehicle(await createRider(server));

    expect(await listVehicles(rider)).toEqual([]);
  });
});

describe('DELETE /vehicles/:id', () => {
  it('removes the vehicle', async ({ rider }) => {
    const vehicle = await addVehicle(rider);

    await rider.delete(`/vehicles/${vehicle.id}`);

    expect(await listVehicles(rider)).toEqual([]);
  });

  it('refuses a vehicle that is parked', async ({ server }) => {
    await publishZones(server);
    const driver = await createDriver(server);
    await driver.startSession();

    const response = await driver.delete(`/vehicles/${driver.vehicleId}`);

    expect(response.json().code).toBe('vehicle_parked');
  });

  it("does not find another rider's vehicle", async ({ server, rider }) => {
    const vehicle = await addVehicle(await createRider(server));

    const response = await rider.delete(`/vehicles/${vehicle.id}`);

    expect(response.statusCode).toBe(404);
  });
});
