import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';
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
  let root: unknown;
  async function takeFeatures(unfinished: number) {
    const features = collectionSchema.safeParse(root).data?.features ?? [];
    const finished = features.splice(0, features.length - unfinished);
    const places = finished.flatMap((feature) => placeOfFeature(feature) ?? []);
    counts.places += places.length;
    counts.others += finished.length - places.length;
    await take(places);
  }

  async function* paced() {
    for await (const chunk of text) {
      yield chunk;
      await takeFeatures(1);
    }
  }
  const wholeValues = await parseChunked(paced(), {
    onChunk: (_parsed, _chunk, _pending, state) => void (root = state.currentRootValue),
    // With this it gives a count. Otherwise a file cut just after a bracket would pass as whole.
    onRootValue() {},
  }).catch((error) => {
    if (!(error instanceof SyntaxError)) throw error;
  });
  if (wholeValues !== 1) throw new Error('it is cut short, or is not JSON');
  if (!collectionSchema.safeParse(root).success) {
    throw new Error('it is not a GeoJSON FeatureCollection');
  }
  await takeFeatures(0);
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
