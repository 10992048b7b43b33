import { errorAnswerSchema } from '@tracker/core/errors';
import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { foodSchema, foodSearchAnswerSchema, foodSearchQuerySchema } from '@tracker/core/food/food';
import { findingsSchema, lineQuerySchema } from '@tracker/core/food/reader/reading';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { Catalogue } from './catalogue';
import { LineFinder } from './reading/lineFinder';

const CACHE_SECONDS = 3600;

const idListSchema = z
  .string('Give the ids, separated by commas')
  .regex(/^[^,]+(?:,[^,]+){0,49}$/, 'Give 1 to 50 ids, separated by commas');

export const foodRoutes: FastifyPluginAsyncZod<{ catalogue: Catalogue }> = async (
  app,
  { catalogue },
) => {
  const finders = new WeakMap<object, LineFinder>();
  function finder() {
    const { reader } = catalogue;
    if (!finders.has(reader)) finders.set(reader, new LineFinder(reader));
    return finders.get(reader)!;
  }
  // The first line read takes ten times as long as later ones, and players would wait behind it.
  app.addHook('onListen', () => finder().find('2 slices of toast and a cup of tea'));
  const isBuilding = () => catalogue.status().catalogue === 'building';
  const allowCaching = (reply: FastifyReply, allowed: boolean) =>
    reply.header('cache-control', allowed ? `public, max-age=${CACHE_SECONDS}` : 'no-store');

  app.get(
    '/foods/search',
    {
      config: { public: true },
      schema: {
        summary: 'Search the food catalogue by words or by barcode, best first',
        querystring: foodSearchQuerySchema,
        response: { 200: foodSearchAnswerSchema, 400: errorAnswerSchema },
      },
    },
    ({ query }, reply) => {
      const answer = catalogue.reader.search(query.q, query.page);
      allowCaching(reply, answer.results.length > 0 && !isBuilding());
      return answer;
    },
  );

  app.get(
    '/foods/read',
    {
      config: { public: true },
      schema: {
        summary: 'Find the foods that a typed line may mean, for the app to rank with its own',
        querystring: lineQuerySchema,
        response: { 200: findingsSchema, 400: errorAnswerSchema },
      },
    },
    async ({ query: { q, ...options } }, reply) => {
      const findings = await finder().find(q, options);
      allowCaching(reply, findings.candidates.length > 0 && !isBuilding());
      return findings;
    },
  );

  app.get(
    '/foods',
    {
      config: { public: true },
      schema: {
        summary: 'Foods by id, leaving out those that the catalogue lacks',
        querystring: z.object({ ids: idListSchema }),
        response: { 200: z.object({ foods: z.array(foodSchema) }), 400: errorAnswerSchema },
      },
    },
    ({ query }, reply) => {
      const foods = catalogue.reader.withIds(query.ids.split(','));
      allowCaching(reply, foods.length > 0 && !isBuilding());
      return { foods };
    },
  );

  app.get(
    '/foods/barcode/:code',
    {
      config: { public: true },
      schema: {
        summary: 'Look a product up by its barcode, in any spelling',
        params: z.object({ code: z.string() }),
        querystring: z.object({
          type: z.string().optional().describe("The scanner's format, such as upc_e or ean8"),
        }),
        response: { 200: foodSchema, 400: errorAnswerSchema, 404: errorAnswerSchema },
      },
    },
    ({ params, query }, reply) => {
      const reading = readBarcode(params.code, query.type);
      const [food] = reading.kind === 'product' ? catalogue.reader.withBarcode(reading.keys) : [];
      allowCaching(reply, food !== undefined && !isBuilding());
      if (food) return food;

      switch (reading.kind) {
        case 'invalid':
          throw new Refusal(400, 'invalid_barcode', BARCODE_MESSAGES.invalid);
        case 'wrongCheckDigit':
          throw new Refusal(400, 'wrong_check_digit', BARCODE_MESSAGES.wrongCheckDigit);
        case 'shopLabel':
          throw new Refusal(404, 'shop_label', BARCODE_MESSAGES.shopLabel);
        case 'product':
          throw isBuilding()
            ? new Refusal(404, 'catalogue_building', 'Products are still loading. Try again soon')
            : new Refusal(404, 'unknown_barcode', 'That product is not in the catalogue');
      }
    },
  );
};
