import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

/** A Fastify instance that infers request and reply types from zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];
