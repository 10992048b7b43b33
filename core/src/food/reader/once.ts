/** Works something out once for each food, and forgets it with the food. */
export function once<Food extends object, Result extends object>(work: (food: Food) => Result) {
  const results = new WeakMap<Food, Result>();
  return (food: Food): Result => {
    let result = results.get(food);
    if (!result) results.set(food, (result = work(food)));
    return result;
  };
}
