import { isSameItem } from '@tracker/core/food/barcode';
import {
  mealAt,
  type CodeToLookUp,
  type Loggable,
  type DiaryMeal,
  type FoodEntry,
  type MealItem,
} from '@tracker/core/food/entries';
import { helpingOf, type FoodHelping } from '@tracker/core/food/helpings';
import { router, type Href } from 'expo-router';
import { createStore } from 'zustand';
import type { ScanOutcome } from '@/lib/barcodeLookUp';
import { localMinuteNow } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { waitingCode } from './codesToLookUp';
import { logItems, type LogOptions } from './foodLog';
import { saveRecords } from './records';
import { onSignedOut } from './session';
import { hideToast } from './toast';

/** Foods that an editor gathers, such as a template's. They do not reach the diary. */
interface FoodList {
  /** Heads the screens: "Add to the template". */
  title: string;
  add: (items: readonly MealItem[]) => void;
  editor: Href;
}

/** A list, or a meal on a day. Whichever of meal and day is left out follows the clock. */
type Destination = Partial<DiaryMeal> & { list?: FoodList };

export type WayIn = 'search' | 'scan';

/** What the serving picker opens on. */
export interface PickedFood extends FoodHelping {
  /** Why one tap was not enough: "How big?". */
  question?: string | null;
  alternatives?: readonly FoodHelping[];
  /** The raw or cooked form that the player switched from. */
  counterpart?: Loggable;
  /** Where "Save and add more" leads. */
  from?: WayIn;
  /** The diary entry that is being changed, if it is not a new one. */
  entryId?: string;
}

interface FlowState {
  destination: Destination;
  /** The meal or day that the search's words name. It holds for as long as they do. */
  typedMeal?: Partial<DiaryMeal>;
  picked?: PickedFood;
  /** Counts the picks, so that the picker starts afresh on each. */
  picks: number;
  /** Set while the player comes back from saving this, for the next food. */
  justSaved?: MealItem;
  /** The code last scanned, if it waits in the diary. Its food answers it in any meal. */
  waiting?: CodeToLookUp;
}

type FlowScreen = Extract<Exclude<Href, string>['pathname'], `/${'food' | 'templates'}${string}`>;

/** One errand of logging: what is being logged, and where to. Its screens share it by its id. */
class LogFlow {
  readonly store = createStore<FlowState>(() => ({ destination: {}, picks: 0 }));

  constructor(private readonly id: string) {}

  mealAt(now = localMinuteNow()): DiaryMeal {
    const { destination, typedMeal } = this.store.getState();
    return {
      date: typedMeal?.date ?? destination.date ?? now.slice(0, 10),
      meal: typedMeal?.meal ?? destination.meal ?? mealAt(now.slice(11)),
    };
  }

  /** Settles both meal and day: dinner chosen at 23:59 must not become tomorrow's. */
  chooseMeal = (change: Partial<DiaryMeal>) =>
    this.store.setState({
      destination: { ...this.mealAt(), ...change },
      typedMeal: undefined,
    });

  setTypedMeal = (typedMeal: Partial<DiaryMeal> | undefined) => this.store.setState({ typedMeal });

  /** `fields` is text for the screen to start with, such as a search's `q`. */
  href = (pathname: FlowScreen, fields: Record<string, string> = {}): Href => ({
    pathname,
    params: { ...fields, flow: this.id },
  });

  open = (screen: FlowScreen, fields?: Record<string, string>) => {
    this.store.setState({ justSaved: undefined });
    router.navigate(this.href(screen, fields));
  };

  /** Changes what the picker shows. */
  pick = (picked: PickedFood) => {
    // The last food's Undo would sit just above this one's Save.
    hideToast();
    this.store.setState(({ picks }) => ({ picked, picks: picks + 1 }));
  };

  openPicker = (picked: PickedFood) => {
    this.pick(picked);
    this.open('/food/serving');
  };

  screenAfterScan = (outcome: ScanOutcome) => {
    const { code } = outcome;
    this.store.setState({ waiting: waitingCode(code, this.mealAt()) });
    if (outcome.kind === 'found') {
      this.pick({ ...outcome.offer, from: 'scan' });
      return this.href('/food/serving');
    }
    if (outcome.kind === 'several') return this.href('/food/search', { q: code });
    return this.href('/food/manual', { barcode: code, scanned: outcome.kind });
  };

  log = async (items: readonly MealItem[], options: LogOptions = {}) => {
    const { destination, waiting } = this.store.getState();
    const { list } = destination;
    const isAnswered = items.some(({ barcode }) => isSameItem(barcode, waiting?.barcode));
    const answers = isAnswered ? waiting : undefined;
    if (!list) return logItems(items, this.mealAt(), { answers, ...options });
    if (options.alongside?.length) await saveRecords(options.alongside);
    list.add(items);
  };

  /** Goes on to the next food, by the way that the saved one came. */
  logAnother = (from: WayIn, justSaved: MealItem) => {
    this.store.setState({ justSaved });
    if (from === 'search') router.dismissTo(this.href('/food/search'));
    else router.replace(this.href('/food/scan'));
  };

  /** Leaves for where the food went. */
  finish = () => router.dismissTo(this.store.getState().destination.list?.editor ?? '/diary');
}

const flows = new Map<string, LogFlow>();
onSignedOut(() => flows.clear());

/** An id that is not known, as after a browser's reload, gets a flow that follows the clock. */
export function flowWithId(id: string) {
  const flow = flows.get(id) ?? new LogFlow(id);
  flows.set(id, flow);
  return flow;
}

export function logTo(destination: Destination) {
  const flow = flowWithId(newId());
  flow.store.setState({ destination });
  return flow;
}

export const openEntry = (entry: FoodEntry) =>
  logTo({ date: entry.date, meal: entry.meal }).openPicker({
    food: entry,
    helping: helpingOf(entry),
    entryId: entry.id,
  });
