import type { ColumnDefinitionBuilder } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const primaryKey = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

/** Deleting an account deletes every row that refers to it. */
export const player = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');
