import { isSameItem, printedBarcode, readBarcode } from '@tracker/core/food/barcode';
import type { ScanOutcome } from './barcodeLookUp';
import { describeFailure } from './failures';

/** The product just saved counts as put down once it has been out of sight this long. */
const PUT_DOWN_MS = 2500;

export type ScanStatus =
  | { kind: 'scanning' | 'lookingUp' | 'justSaved' }
  | { kind: 'failed'; code: string; reason: string };

interface Sighting {
  code: string;
  reads: number;
  /** What to do about a code that gave no food, once it is sure to have been read right. */
  whenSure?: () => void;
}

interface SessionOptions {
  lookUp: (code: string) => Promise<ScanOutcome>;
  /** The code that was saved just before, which is probably still in front of the camera. */
  justSaved?: string | null;
  onStatus: (status: ScanStatus) => void;
  onOutcome: (outcome: ScanOutcome) => void;
}

/** Turns a camera's stream of reads into one look-up for each code, and one outcome. */
export class BarcodeSession {
  private readonly sightings = new Map<string, Sighting>();
  private isOver = false;
  private savedSeenAt = Date.now();

  constructor(private readonly options: SessionOptions) {}

  /** Nothing was out of sight while the camera was starting, however long that took. */
  cameraStarted() {
    this.savedSeenAt = Date.now();
  }

  /** A misread is dropped in silence: the next frame will do better. */
  scanned(data: string, type: string) {
    const reading = readBarcode(data, type);
    if (this.isOver || !('keys' in reading)) return;
    const code = printedBarcode(reading.keys[0]);
    if (isSameItem(code, this.options.justSaved) && Date.now() - this.savedSeenAt < PUT_DOWN_MS) {
      this.savedSeenAt = Date.now();
      return this.options.onStatus({ kind: 'justSaved' });
    }
    const seen = this.sightings.get(code);
    if (!seen) return void this.lookUp({ code, reads: 1 });
    seen.reads += 1;
    this.settle(seen);
  }

  /** A typed code needs no second read, nor does one that is tried again. */
  typed(code: string) {
    return this.lookUp({ code, reads: Infinity });
  }

  /** After this no answer, however late, opens anything. */
  end() {
    this.isOver = true;
  }

  private async lookUp(sighting: Sighting) {
    const { code } = sighting;
    const { lookUp, onStatus } = this.options;
    this.sightings.set(code, sighting);
    onStatus({ kind: 'lookingUp' });
    try {
      const outcome = await lookUp(code);
      if (outcome.kind !== 'unknown') return this.finish(outcome);
      sighting.whenSure = () => this.finish(outcome);
    } catch (error) {
      sighting.whenSure = () => onStatus({ kind: 'failed', code, reason: describeFailure(error) });
    }
    onStatus({ kind: 'scanning' });
    this.settle(sighting);
  }

  /** One misread in ten passes the check digit, so a code with no food waits for a second read. */
  private settle(sighting: Sighting) {
    if (sighting.reads < 2) return;
    sighting.whenSure?.();
    sighting.whenSure = undefined;
  }

  private finish(outcome: ScanOutcome) {
    if (this.isOver) return;
    this.end();
    this.options.onOutcome(outcome);
  }
}
