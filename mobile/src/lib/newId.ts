import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Ids that sort by time are added at the end of an index, so a long history slows no write. */
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
