// The GBFS fields that Drumo reads, in the spellings of versions 2.x and 3.0.
import { z } from 'zod';
import { SECOND_MS } from '../../helpers/time.js';

const PREFERRED_LANGUAGE = 'ro';

// Published 2.x feeds often keep the numeric ids and 0/1 flags of version 1.
const idSchema = z.union([z.string().min(1), z.number().transform(String)]);
const flagSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]);
const countSchema = z.int().min(0);

const timestampSchema = z
  .union([
    z.number().transform(seconds => seconds * SECOND_MS),
    z.iso.datetime({ offset: true }),
  ])
  .transform(value => new Date(value))
  .pipe(z.date().min(new Date(0)).max(new Date('2100-01-01')));

function selectTranslation<Item extends { language: string }>(items: Item[]) {
  return (
    items.find(item => item.language.startsWith(PREFERRED_LANGUAGE)) ?? items[0]
  );
}

const nameSchema = z.union([
  z.string(),
  z
    .array(z.object({ language: z.string(), text: z.string() }))
    .transform(names => selectTranslation(names)?.text)
    .pipe(z.string()),
]);

export const fileSchema = z.object({
  ttl: countSchema.catch(0),
  data: z.unknown(),
});

const feedListSchema = z.object({
  feeds: z.array(z.object({ name: z.string(), url: z.string() })),
});

/** Version 3.0 has one feed list; 2.x has one per language. */
export const discoverySchema = z.union([
  feedListSchema.transform(list => list.feeds),
  z.record(z.string(), feedListSchema).transform(listsByLanguage => {
    const lists = Object.entries(listsByLanguage).map(([language, list]) => ({
      language,
      ...list,
    }));
    return selectTranslation(lists)?.feeds ?? [];
  }),
]);

export const stationListSchema = z.object({ stations: z.array(z.unknown()) });

export const stationInformationSchema = z.object({
  station_id: idSchema,
  name: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  capacity: countSchema.nullish(),
});

export const stationStatusSchema = z.object({
  station_id: idSchema,
  num_bikes_available: countSchema.nullish(),
  num_vehicles_available: countSchema.nullish(),
  num_docks_available: countSchema.nullish(),
  is_installed: flagSchema,
  is_renting: flagSchema,
  is_returning: flagSchema,
  last_reported: timestampSchema.nullable().catch(null),
});

export type StationInformation = z.infer<typeof stationInformationSchema>;
export type StationStatus = z.infer<typeof stationStatusSchema>;
