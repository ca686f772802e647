import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { OperatorError } from '../../errors/OperatorError.js';
import { publishDataset } from '../city/datasets.js';
import {
  normalizeZoneCode,
  PARKING_ZONES_DATASET,
  type ParkingZone,
} from './ParkingZone.js';
import { zoneFeatureSchema } from './zoneFeatureSchema.js';

const MAX_REPORTED_PROBLEMS = 20;

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()).min(1),
});

const codedFeatureSchema = z.object({
  properties: z.object({ code: z.string().or(z.number()) }),
});

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    const bytes = await readFile(filePath);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${filePath} as UTF-8 JSON: ${String(error)}`
    );
  }
}

function describeFeature(feature: unknown, index: number): string {
  const code = codedFeatureSchema.safeParse(feature).data?.properties.code;
  return code ? `features[${index}] (code ${code})` : `features[${index}]`;
}

function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const field = z.core.toDotPath(path) || 'the feature';
  return typeof input === 'string' || typeof input === 'number'
    ? `${field} is ${JSON.stringify(input)}: ${message}`
    : `${field}: ${message}`;
}

function createImportError(problems: string[]): OperatorError {
  const lines = problems.slice(0, MAX_REPORTED_PROBLEMS);
  if (problems.length > lines.length) {
    lines.push(`and ${problems.length - lines.length} more`);
  }
  return new OperatorError(['No zone was imported:', ...lines].join('\n  '));
}

export function parseZones(geoJson: unknown): ParkingZone[] {
  const features = collectionSchema.safeParse(geoJson).data?.features;
  if (!features) {
    throw createImportError([
      'expected a GeoJSON FeatureCollection with at least one feature',
    ]);
  }

  const zonesByCode = new Map<string, ParkingZone>();
  const problems: string[] = [];
  for (const [index, feature] of features.entries()) {
    const label = describeFeature(feature, index);
    const result = zoneFeatureSchema.safeParse(feature, { reportInput: true });
    if (!result.success) {
      for (const issue of result.error.issues) {
        problems.push(`${label} ${describeIssue(issue)}`);
      }
      continue;
    }
    const code = normalizeZoneCode(result.data.code);
    if (zonesByCode.has(code)) {
      problems.push(
        `${label} properties.code: an earlier feature has this code`
      );
    }
    zonesByCode.set(code, result.data);
  }

  if (problems.length > 0) throw createImportError(problems);
  return [...zonesByCode.values()];
}

/** Replaces all zones, or none if the file has a problem. Returns the zone count. */
export async function importZones(
  database: Database,
  filePath: string
): Promise<number> {
  const zones = parseZones(await readJsonFile(filePath));
  await publishDataset(database, PARKING_ZONES_DATASET, zones);
  return zones.length;
}
