import { HOUR_MS, SECOND_MS } from '../../helpers/time.js';
import type { Clock } from '../clock.js';
import type { BikeStation } from './BikeStation.js';
import { discoverySchema, fileSchema } from './gbfsSchemas.js';
import { parseStations } from './gbfsStations.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_CACHE_AGE_MS = HOUR_MS;

interface GbfsFile {
  data: unknown;
  ttlMs: number;
}

interface GbfsSnapshot {
  stations: BikeStation[];
  /** The ttl of station_status. */
  ttlMs: number;
}

async function fetchFile(url: string, signal: AbortSignal): Promise<GbfsFile> {
  // Node 20 may garbage-collect an AbortSignal.timeout inside AbortSignal.any.
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      signal: AbortSignal.any([signal, timeoutController.signal]),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(
        `GBFS file ${new URL(url).pathname} returned status ${response.status}`
      );
    }
    const { data, ttl } = fileSchema.parse(JSON.parse(body));
    return { data, ttlMs: ttl * SECOND_MS };
  } finally {
    clearTimeout(timer);
  }
}

function getFeedUrl(discovery: GbfsFile, feedName: string): string {
  const feeds = discoverySchema.parse(discovery.data);
  const url = feeds.find(feed => feed.name === feedName)?.url;
  if (!url) throw new Error(`The GBFS discovery file has no ${feedName} feed`);
  return url;
}

/** Reads a GBFS 2.x or 3.0 system. Its static files are cached for their ttl. */
export function createGbfsReader(discoveryUrl: string, clock: Clock) {
  const cache = new Map<string, { file: GbfsFile; expiryTime: number }>();

  async function fetchCachedFile(url: string, signal: AbortSignal) {
    const currentTime = clock.getCurrentTime().getTime();
    const entry = cache.get(url);
    if (entry && entry.expiryTime > currentTime) return entry.file;

    const file = await fetchFile(url, signal);
    const expiryTime = currentTime + Math.min(file.ttlMs, MAX_CACHE_AGE_MS);
    cache.set(url, { file, expiryTime });
    return file;
  }

  async function readSnapshot(signal: AbortSignal): Promise<GbfsSnapshot> {
    try {
      const discovery = await fetchCachedFile(discoveryUrl, signal);
      const informationUrl = getFeedUrl(discovery, 'station_information');
      const statusUrl = getFeedUrl(discovery, 'station_status');
      const [information, status] = await Promise.all([
        fetchCachedFile(informationUrl, signal),
        fetchFile(statusUrl, signal),
      ]);
      const stations = parseStations(information.data, status.data);
      return { stations, ttlMs: status.ttlMs };
    } catch (error) {
      // A cached file may be the cause: invalid content, or a URL that moved.
      cache.clear();
      throw error;
    }
  }

  return { readSnapshot };
}
