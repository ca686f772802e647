import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ERROR_CODES } from '../errors/errorCodes.js';
import type { RouteAccess } from './authentication.js';

const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    detail: z.string(),
  })
  .meta({ id: 'Problem' });

const SECURITY_REQUIREMENTS: Record<RouteAccess, Record<string, []>[]> = {
  public: [],
  rider: [{ accessToken: [] }],
  rider_or_pending_deletion: [{ accessToken: [] }],
  inspector: [{ inspectionKey: [] }],
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Drumo API', version: '1.0.0' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          inspectionKey: { type: 'apiKey', in: 'header', name: 'X-Api-Key' },
        },
      },
    },
    transform: input =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security:
            SECURITY_REQUIREMENTS[input.route.config?.access ?? 'rider'],
          response: {
            ...(input.schema.response as object | undefined),
            default: {
              description: 'RFC 9457 problem',
              content: {
                'application/problem+json': { schema: problemSchema },
              },
            },
          },
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
}
