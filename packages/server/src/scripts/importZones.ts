import { importZones } from '../services/parking/importZones.js';
import { resolveInputPath } from './resolveInputPath.js';
import { runDatabaseCommand } from './runCommand.js';

await runDatabaseCommand(async database => {
  const filePath = resolveInputPath(
    process.argv[2],
    'npm run import:zones -- <zones.geojson>'
  );
  const zoneCount = await importZones(database, filePath);
  console.log(`Imported parking zones: ${zoneCount}`);
});
