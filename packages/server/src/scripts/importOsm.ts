import { importOsm } from '../services/journeys/importOsm.js';
import { resolveInputPath } from './resolveInputPath.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = 'npm run import:osm -- <.osm.pbf or .osm file>';

await runDatabaseCommand(async database => {
  const osmPath = resolveInputPath(process.argv[2], USAGE);
  const { streetGraph, places } = await importOsm(
    database,
    osmPath,
    console.log
  );
  console.log(
    `Imported ${streetGraph.edgeMetres.length} street edges, ${places.streets.length} named streets and ${places.landmarks.length} landmarks`
  );
});
