import { isSameItem } from '@tracker/core/food/barcode';
import type { DiaryMeal } from '@tracker/core/food/entries';
import { newId } from '@/lib/newId';
import { put, recordsOf, saveRecords, useRecordList } from './records';

const isIn = (diaryMeal: DiaryMeal) => (code: DiaryMeal) =>
  code.date === diaryMeal.date && code.meal === diaryMeal.meal;

export const useCodesToLookUp = (diaryMeal: DiaryMeal) =>
  useRecordList('codeToLookUp').filter(isIn(diaryMeal));

export const waitingCode = (barcode: string | null | undefined, diaryMeal: DiaryMeal) =>
  [...recordsOf('codeToLookUp').values()]
    .filter(isIn(diaryMeal))
    .find((code) => isSameItem(code.barcode, barcode));

/** Keeps a code in a meal, once however often it is scanned. */
export async function keepToLookUp(barcode: string, diaryMeal: DiaryMeal) {
  if (waitingCode(barcode, diaryMeal)) return;
  await saveRecords([put('codeToLookUp', { ...diaryMeal, id: newId(), barcode })]);
}
