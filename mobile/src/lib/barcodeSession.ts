import {
  printedBarcode,
  readBarcode,
  type BarcodeKeys,
  type BarcodeReading,
} from '@tracker/core/food/barcode';
import type { KnownFoods } from '@tracker/core/food/knownFoods';
import { usualOffer, withHistory, type Offer } from '@tracker/core/food/offers';
import { describeFailure } from './failures';
import { productWithBarcode } from './foodCatalogue';

/** The product just saved counts as put down once it has been out of sight this long. */
const PUT_DOWN_MS = 2500;

/** How a visit to the scanner ends. */
export type ScanOutcome =
  { kind: 'found'; offer: Offer } | { kind: 'several' | 'unknown'; code: string };

export type ScanStatus =
  | { kind: 'scanning' | 'lookingUp' | 'justSaved' }
  | { kind: 'failed'; code: string; reason: string };

interface Sighting {
  code: string;
  keys: BarcodeKeys;
  reads: number;
  /** The catalogue has answered that it lacks the code, or cannot have it. */
  isUnknown: boolean;
}

interface SessionOptions {
  knownFoods: () => KnownFoods;
  /** The code that was saved just before, which is probably still in front of the camera. */
  justSaved?: string;
  onStatus: (status: ScanStatus) => void;
  onOutcome: (outcome: ScanOutcome) => void;
}

export type ValidReading = Extract<BarcodeReading, { keys: unknown }>;

/** Turns a camera's stream of reads into one look-up for each code, and one outcome. */
export class BarcodeSession {
  private readonly sightings = new Map<string, Sighting>();
  private isOver = false;
  private failed?: Sighting;
  private held?: { keys: string[]; seenAt: number };

  constructor(private readonly options: SessionOptions) {
    const saved = readBarcode(options.justSaved ?? '');
    if ('keys' in saved) this.held = { keys: saved.keys, seenAt: Date.now() };
  }

  /** A misread is dropped in silence: the next frame will do better. */
  scanned(data: string, type: string) {
    const reading = readBarcode(data, type);
    if (this.isOver || !('keys' in reading)) return;
    if (this.held?.keys.includes(reading.keys[0]) && Date.now() - this.held.seenAt < PUT_DOWN_MS) {
      this.held.seenAt = Date.now();
      return this.options.onStatus({ kind: 'justSaved' });
    }
    const seen = this.sightings.get(reading.keys[0]);
    if (!seen) return this.start(reading, printedBarcode(reading.keys[0]), 1);
    seen.reads += 1;
    this.settleUnknown(seen);
  }

  /** A typed code needs no second read. */
  typed(reading: ValidReading, text: string) {
    this.start(reading, reading.keys[1] ? text : printedBarcode(reading.keys[0]), Infinity);
  }

  /** Lets the product just saved be scanned again, for a second one of the same. */
  releaseSaved() {
    this.held = undefined;
  }

  retry() {
    if (this.failed) void this.lookUp(this.failed);
  }

  /** After this no answer, however late, opens anything. */
  end() {
    this.isOver = true;
  }

  private start({ kind, keys }: ValidReading, code: string, reads: number) {
    const sighting = { code, keys, reads, isUnknown: kind === 'shopLabel' };
    this.sightings.set(keys[0], sighting);
    const mine = this.options.knownFoods().withBarcode(keys);
    if (mine) this.finish({ kind: 'found', offer: usualOffer(mine) });
    else if (sighting.isUnknown) this.settleUnknown(sighting);
    else void this.lookUp(sighting);
  }

  private async lookUp(sighting: Sighting) {
    const { code, keys } = sighting;
    this.options.onStatus({ kind: 'lookingUp' });
    try {
      const products = await Promise.all(keys.map(productWithBarcode));
      const [product, other] = products.filter((found) => found !== null);
      if (other) return this.finish({ kind: 'several', code });
      if (product) {
        const offer = usualOffer(withHistory(product, this.options.knownFoods()));
        return this.finish({ kind: 'found', offer });
      }
      sighting.isUnknown = true;
      this.options.onStatus({ kind: 'scanning' });
      this.settleUnknown(sighting);
    } catch (error) {
      this.failed = sighting;
      this.options.onStatus({ kind: 'failed', code, reason: describeFailure(error) });
    }
  }

  /** One misread in ten passes the check digit, so "unknown" waits for a second read alike. */
  private settleUnknown({ code, reads, isUnknown }: Sighting) {
    if (isUnknown && reads >= 2) this.finish({ kind: 'unknown', code });
  }

  private finish(outcome: ScanOutcome) {
    if (this.isOver) return;
    this.end();
    this.options.onOutcome(outcome);
  }
}
