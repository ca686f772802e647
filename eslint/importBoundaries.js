// The dependency directions of docs/architecture.md, as import restrictions.
import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/server');

/** `layers` runs from top to bottom; a layer may not import one above it. */
function createLayerZones(directory, layers) {
  const resolvePaths = names => names.map(name => path.join(directory, name));
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
    message: 'A lower layer does not import a higher one.',
  }));
}

function createFeatureZones(screensDirectory) {
  return readdirSync(screensDirectory).map(feature => ({
    target: path.join(screensDirectory, feature),
    from: screensDirectory,
    except: [`./${feature}`],
    message: 'One feature reaches another by navigating.',
  }));
}

function createShippedCodeZone(packageDirectory) {
  return {
    target: path.join(packageDirectory, 'src'),
    from: ['dev', 'test', 'bench'].map(name =>
      path.join(packageDirectory, name)
    ),
    message: 'Shipped code does not import dev or test code.',
  };
}

export const importZones = [
  ...createLayerZones(path.join(MOBILE_DIRECTORY, 'src'), [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['stores', 'services'],
    ['device', 'theme', 'helpers'],
  ]).map(zone => ({ ...zone, except: ['./params'] })),
  ...createFeatureZones(path.join(MOBILE_DIRECTORY, 'src/screens')),
  ...createLayerZones(path.join(SERVER_DIRECTORY, 'src'), [
    ['routes', 'jobs', 'scripts', 'plugins'],
    ['services'],
    ['db', 'integrations', 'views'],
    ['planner', 'helpers'],
  ]),
  ...createLayerZones(path.join(SERVER_DIRECTORY, 'src/services'), [
    ['deletion'],
    ['fulfilment'],
    ['tickets', 'subscriptions', 'parking', 'bikes'],
    ['orders'],
  ]),
  createShippedCodeZone(MOBILE_DIRECTORY),
  createShippedCodeZone(SERVER_DIRECTORY),
];
