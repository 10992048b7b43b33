import { randomUUID } from 'node:crypto';

export const put = (kind, record, rest = {}) => ({
  id: randomUUID(),
  kind,
  op: 'put',
  record,
  ...rest,
});

export const remove = (kind, key, rest = {}) => put(kind, key, { op: 'delete', ...rest });

export const foodEntry = (fields = {}) => ({
  id: randomUUID(),
  date: '2027-01-06',
  meal: 'lunch',
  name: 'Lentil soup',
  servings: 1,
  kcal: 150,
  ...fields,
});

export const putAll = (records) =>
  Object.entries(records).map(([kind, record]) => put(kind, record));
