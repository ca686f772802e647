// Imports the city's zones, and fast-forwards running sessions.
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../src/db/database.js';
import { importZones } from '../../src/services/parking/importZones.js';
import { PARKING_ZONES_DATASET } from '../../src/services/parking/ParkingZone.js';
import { html } from '../../src/views/html.js';
import { importOnce } from '../city/importOnce.js';
import type { DevCity } from '../city/prepareCity.js';
import type { DevModule } from '../DevModule.js';

const advanceSchema = z.object({
  minutes: z.coerce.number().positive().max(10_000),
  email: z.string().optional(),
});

/** Moves the active sessions of `email`, or of every rider, into the past. */
async function advanceSessions(
  database: Database,
  { minutes, email }: z.infer<typeof advanceSchema>
) {
  const shift = sql`make_interval(secs => ${minutes * 60})`;
  const userIds = database.selectFrom('users').select('id');
  return database
    .updateTable('parkingSessions')
    .set({ startAt: sql`start_at - ${shift}`, endAt: sql`end_at - ${shift}` })
    .where('status', '=', 'active')
    .where('userId', 'in', email ? userIds.where('email', '=', email) : userIds)
    .returning(['id', 'endAt'])
    .execute();
}

export function createParkingModule({ parkingZonesPath }: DevCity): DevModule {
  return {
    async seedData({ database, parkingZoneStore }) {
      if (!parkingZonesPath) return;
      await importOnce(database, {
        datasetTypes: [PARKING_ZONES_DATASET],
        sourcePath: parkingZonesPath,
        runImport: () => importZones(database, parkingZonesPath),
      });
      await parkingZoneStore.refreshValue();
    },
    registerRoutes(api, { database }) {
      api.post(
        '/parking/advance',
        { schema: { body: advanceSchema } },
        ({ body }) => advanceSessions(database, body)
      );
    },
    renderControls: () =>
      html`<h2>Parking</h2>
        <form action="/dev/parking/advance">
          <label
            >Minutes <input name="minutes" type="number" value="10"
          /></label>
          <button>fast-forward active sessions</button>
        </form>`,
  };
}
