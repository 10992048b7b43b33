import type { AxiosInstance } from 'axios';
import type { Sql } from '../../storage/database';

export interface TextVault {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  clear(): Promise<void>;
}

/** All that syncing needs of the phone, so that it also runs in a simulation. */
export interface Ports {
  openDatabase(): Promise<Sql>;
  vault: TextVault;
  http: AxiosInstance;
  now(): Date;
  timezone(): string;
  newId(): string;
  isInBackground(): boolean;
  /** Runs `task` later, and returns a function that calls it off. */
  after(milliseconds: number, task: () => void): () => void;
  /** Runs `task` once the screen has had time to draw what was just saved. */
  afterDrawing(task: () => void): void;
}
