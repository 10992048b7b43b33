import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { parseChunked } from '@discoveryjs/json-ext';
import { z } from 'zod';
import type { Place } from '@tracker/core/places/places';
import { messageOf } from '../foods/errorMessage';
import { placeOfFeature } from './osmPlace';

const collectionSchema = z.object({ features: z.custom<unknown[]>(Array.isArray) });

/** Hands over the places in pieces, and reads no further until `take` is done with each. */
export async function parsePlaces(
  text: AsyncIterable<string>,
  take: (places: Place[]) => Promise<void>,
) {
  const counts = { places: 0, others: 0 };
  async function takeFrom(root: unknown, unfinished: number) {
    const features = collectionSchema.safeParse(root).data?.features ?? [];
    const finished = features.splice(0, features.length - unfinished);
    const places = finished.flatMap((feature) => placeOfFeature(feature) ?? []);
    counts.places += places.length;
    counts.others += finished.length - places.length;
    await take(places);
  }

  let parsedSoFar: unknown;
  async function* paced() {
    for await (const chunk of text) {
      yield chunk;
      await takeFrom(parsedSoFar, 1);
    }
  }
  const root = await parseChunked(paced(), {
    onChunk: (_parsed, _chunk, _pending, state) => void (parsedSoFar = state.currentRootValue),
  }).catch((error) => {
    throw error instanceof SyntaxError ? new Error('it is cut short, or is not JSON') : error;
  });
  if (!collectionSchema.safeParse(root).success) {
    throw new Error('it is not a GeoJSON FeatureCollection');
  }
  await takeFrom(root, 0);
  if (counts.places === 0) {
    throw new Error('it holds no named gym, park or wellness spot with OpenStreetMap tags');
  }
  return counts;
}

/** Fails, naming the file, unless it was read whole. */
export function readPlaces(path: string, take: (places: Place[]) => Promise<void>) {
  const bytes = Readable.toWeb(createReadStream(path));
  const text = bytes.pipeThrough(new TextDecoderStream('utf-8', { fatal: true }));
  return parsePlaces(text, take).catch((error: unknown) => {
    throw new Error(`Could not import ${path}: ${messageOf(error)}`);
  });
}
