// Every client gets the same list, so it is serialised and compressed once per poll.
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { AppContext } from '../../appContext.js';
import type { BikeStation } from '../../integrations/bikes/BikeStation.js';
import { listStations } from '../../services/bikes/bikeStations.js';
import type { Api } from '../Api.js';
import { bikeStationListSchema } from './schemas.js';

const compressBuffer = promisify(zlib.gzip);

async function encodeStationList(
  { bikeStationStore, config }: AppContext,
  stations: readonly BikeStation[]
) {
  const list: z.infer<typeof bikeStationListSchema> = {
    items: [...stations],
    tariff: bikeStationStore.getTariff(),
    qrCodePrefix: config.BIKE_QR_CODE_PREFIX,
  };
  const json = Buffer.from(JSON.stringify(list));
  return { json, gzip: await compressBuffer(json) };
}

function acceptsGzip(acceptEncoding = ''): boolean {
  return acceptEncoding.split(',').some(coding => coding.trim() === 'gzip');
}

export function registerStationRoutes(api: Api, context: AppContext): void {
  const bodyCache = new WeakMap<object, ReturnType<typeof encodeStationList>>();

  function getEncodedBodies() {
    const stations = listStations(context.bikeStationStore);
    const bodies =
      bodyCache.get(stations) ?? encodeStationList(context, stations);
    bodyCache.set(stations, bodies);
    return bodies;
  }

  api.get(
    '/bikes/stations',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listBikeStations',
        response: { 200: bikeStationListSchema },
      },
    },
    async ({ headers }, reply: FastifyReply) => {
      const { json, gzip } = await getEncodedBodies();
      reply
        .type('application/json; charset=utf-8')
        .header('Vary', 'Accept-Encoding');
      return acceptsGzip(headers['accept-encoding'])
        ? reply.header('Content-Encoding', 'gzip').send(gzip)
        : reply.send(json);
    }
  );
}
