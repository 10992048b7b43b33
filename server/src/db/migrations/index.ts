import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as records from './002_records';
import * as places from './003_places';
import * as identities from './004_identities';
import * as social from './005_social';
import * as scores from './006_scores';
import * as quota from './007_quota';
import * as upkeep from './008_upkeep';

/** They run in name order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_records': records,
  '003_places': places,
  '004_identities': identities,
  '005_social': social,
  '006_scores': scores,
  '007_quota': quota,
  '008_upkeep': upkeep,
};
