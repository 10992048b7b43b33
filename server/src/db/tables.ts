import type { Generated, Kysely } from 'kysely';
import type { SocialProvider } from '@tracker/core/account/signIn';
import type { PlaceCategory } from '@tracker/core/places/places';
import type { WeightUnit } from '@tracker/core/weight/weight';
import type { Effort, Measure } from '@tracker/core/workouts/records';

// Instants are milliseconds since 1970, dates are YYYY-MM-DD, and flags are 0 or 1, so that
// SQLite and PostgreSQL hold the same values.

export interface UserRow {
  id: string;
  email: string | null;
  username: string | null;
  created_at: number;
  calorie_goal: number;
  /** Null follows the calorie goal. */
  protein_goal: number | null;
  carb_goal: number | null;
  fat_goal: number | null;
  water_goal_ml: number;
  weight_unit: WeightUnit;
  goal_weight_kg: number | null;
  timezone: string;
  push_token: string | null;
  last_reward_date: string | null;
  total_xp: number;
  total_reached_at: number;
  /** The highest that `total_xp` has been. */
  peak_xp: number;
  /** The UTC Monday that `week_xp` counts from. */
  week_start: string | null;
  week_xp: number;
  week_reached_at: number;
  last_active_date: string | null;
  /** The length of the run of active days that ends on `last_active_date`. */
  streak_length: number;
  best_streak: number;
  /** JSON: how many records of each kind survive. */
  record_counts: string;
  /** JSON: how many awards of each source stand. */
  award_counts: string;
  /** JSON: the measures whose records must be judged again, each with the point to start from. */
  stale_measures: string | null;
  /** The `seq` of the player's newest change. */
  cursor: number;
  /** What the account counts towards its quota. */
  stored_bytes: number;
  /** When the player last changed a setting; 0 if that is not known. */
  settings_at: number;
  /** When the newest of the player's pruned sessions was opened. */
  sign_ins_pruned_to: number | null;
}

export interface RecordRow {
  user_id: string;
  kind: string;
  key: string;
  /** JSON: the record, or only its key fields once deleted. */
  data: string;
  deleted: 0 | 1;
  /** Its place in the player's stream of changes, now and when it first arrived. */
  seq: number;
  first_seq: number;
  created_at: number | null;
  /** The local day whose XP it counts towards; null if it earns none. */
  day: string | null;
  /** The write behind this version; null for records that the server makes. */
  write_id: string | null;
  write_at: number | null;
  write_timezone: string | null;
}

export interface Tables {
  users: UserRow;
  /** Kept for good, so that no backup brings the account back. */
  deleted_accounts: { id_hash: string };
  /** Deleted accounts whose rows are still being erased. */
  erasures: { user_id: string };
  /** One row. A database that has a backup's id knows all that has happened since that backup. */
  lineage: { id: string };
  sessions: {
    token_hash: string;
    user_id: string;
    created_at: number;
    /** Up to a day before the last use. */
    used_at: number;
    ended_by: 'player' | 'restore' | null;
  };
  used_id_tokens: { token_hash: string; expires_at: number };
  /** A grant whose account was deleted has no `user_id`, and waits to be revoked. */
  apple_grants: {
    key_hash: string;
    user_id: string | null;
    client_id: string;
    refresh_token: string;
  };
  sign_in_codes: {
    email: string;
    salt: string;
    code_hash: string;
    expires_at: number;
    tries: number;
  };
  send_counts: { key_hash: string; count: number; resets_at: number };
  /** Who a player is to Google or Apple. */
  identities: { provider: SocialProvider; subject: string; user_id: string };
  places: {
    id: string;
    name: string;
    category: PlaceCategory;
    lat: number;
    lon: number;
    band: number;
  };
  /** The place files that were imported whole. */
  place_imports: { version: string };
  records: RecordRow;
  /** Every write ever answered, with the problem as JSON if it was rejected. */
  writes: { user_id: string; id: string; problem: string | null };
  /** The runs of `seq` values that were given out. */
  cursor_ranges: { user_id: string; first_seq: number; last_seq: number };
  active_days: { user_id: string; day: string };
  /** Each workout's effort in each of its measures, and whether a personal record is stored for it. */
  workout_scores: Effort & {
    user_id: string;
    workout_id: string;
    measure: Measure;
    started_at: number;
    /** The workout's, copied so that a record is stored without reading its sets. */
    ended_at: string;
    created_at: number | null;
    day: string | null;
    is_record: 0 | 1;
  };
  /** One row per pair, with the lesser id first. `declined` also stands for a removed friend. */
  friendships: {
    low_id: string;
    high_id: string;
    requester_id: string;
    status: 'pending' | 'accepted' | 'declined';
    nudged_at: number;
    /** When `status` last changed; 0 if that is not known. */
    changed_at: Generated<number>;
    /** When `requester_id` last asked. */
    asked_at: Generated<number>;
    /** Whoever was last declined or removed, and may not ask until `barred_until`. */
    barred_id: string | null;
    barred_until: Generated<number>;
  };
  feed_items: { user_id: string; subject: string; id: string; at: number; event: string };
  inbox_items: { user_id: string; from_id: string; id: string; at: number; message: string };
}

export type Database = Kysely<Tables>;
