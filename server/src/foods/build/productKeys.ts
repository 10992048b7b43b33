import { createHash } from 'node:crypto';
import { checkDigit, readBarcode } from '@tracker/core/food/barcode';
import type { ProductRow } from '../sources/sourceRow';
import type { Tally } from './tally';

/** Codes that fail their check as published, but pass once a known slip is undone. */
function repaired({ code, source }: ProductRow): string | null {
  if (source === 'usda-branded' && /^\d{11}$/.test(code)) return code + checkDigit(code);
  return /^0+[01]\d{7}$/.test(code) ? code.slice(-8) : null;
}

/** The keys that a row is filed under: none, one, or both readings of an eight-digit code. */
export function productKeys(row: ProductRow, tally: Tally): string[] {
  const reading = readBarcode(row.code);
  if (reading.kind === 'product') return reading.keys;

  const mended = readBarcode(repaired(row) ?? '');
  if (mended.kind === 'product') {
    tally.add('repairedCode');
    return mended.keys;
  }
  // Makers send USDA real products under wrong codes. Elsewhere a wrong code marks a careless row.
  if (row.source === 'usda-branded') {
    tally.add('searchOnly');
    // Many products share one wrong code, such as all zeros.
    const hash = createHash('sha1').update(`${row.code} ${row.name}`).digest('hex');
    return [`usda-branded-${hash.slice(0, 12)}`];
  }
  tally.add(reading.kind === 'shopLabel' ? 'shopLabel' : 'badCode');
  return [];
}
