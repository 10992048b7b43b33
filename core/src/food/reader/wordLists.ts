import { searchWords } from '../words';

export const wordSet = (words: string) => new Set(searchWords(words));

/** Neither indexed nor required. */
export const SMALL_WORDS = wordSet(`
  a an and for from in n of on or the to with
  al au aux con d de des di du en et l la le mit und y`);

/** Words that leave a food as people mean it when they name it and say no more. */
export const PLAIN_WORDS = wordSet(`
  raw fresh plain regular cooked original classic natural whole ripe prepared unflavored
  made eaten includes added individual`);

/** Two names that differ only in these look like the same food. */
export const SILENT_WORDS = wordSet('raw fresh plain regular cooked');

/** Nouns that people leave off: gouda is gouda cheese. */
export const KIND_WORDS = wordSet(`
  cheese fish nut bean squash melon pepper mushroom lettuce candy bulb root beef pork breast`);

/** Words that mark a product as a special version, which people name when they mean it. */
export const VARIANT_WORDS = wordSet(`
  diet zero light lite free reduced less low mini minis thin bites powder mix kids variety
  treats marinade seasoning family party catering double triple holes`);

/** Without one of these, a food may have many times the calories. */
export const SLIMMING_WORDS = wordSet('diet zero slimline');

export const UNCOOKED_WORDS = wordSet('raw dry uncooked');

export const COOKING_WORDS = wordSet(`
  cooked boiled baked broiled roasted grilled fried steamed stewed braised poached sauteed`);

/** What is done to a food that makes another of it, and not a kind. */
export const PROCESSING_WORDS = wordSet(`
  dried dehydrated concentrate powdered fried breaded battered coated candied glazed pickled
  creamed stuffed sour whipped`);

/** Before "with" or "in", these lead to what a food is made of. */
export const MAKING_WORDS = wordSet(`
  made prepared cooked filled stuffed loaded flavored flavoured seasoned fried baked coated packed`);

export const DENYING_WORDS = wordSet('no not without excluding');

/** Words of a query that the right food's name may well lack. */
export const FILLER_WORDS = wordSet(`
  fresh raw plain regular ripe organic homemade home made
  large medium small some my
  slice sliced chopped diced piece cup glass bowl plate bottle can serving handful scoop
  boneless skinless classic leftover heaped level single entire`);

export const isFiller = (word: string) => FILLER_WORDS.has(word) && !UNCOOKED_WORDS.has(word);

/** Words that may stand between two foods, or inside the name of one. */
export const JOINING_WORDS = wordSet('and n with plus then on in over alongside or but');

/** The grammar of a sentence about eating, which names nothing. */
export const GRAMMAR_WORDS = wordSet(`
  the of for from to at by as into after before during while about around roughly approx
  i im id ive we me my our us myself you he she they his her their it its them this that these
  those there which who when some any each per just only also too so very really
  is are was were be been being had have has having ate eat eating drank got did do didnt dont
  couldnt wasnt weighed weighing weighs x`);

/** Words for food at large, which say nothing of what it was. */
export const VAGUE_WORDS = wordSet(`
  food meal dish snack treat dessert drink beverage breakfast brunch lunch dinner supper
  topping filling style type flavor flavour mix blend combination`);

/** After these a number is part of the name: "5 hour energy", "6 inch sub". */
export const NAMED_AFTER_A_NUMBER = wordSet(
  'percent layer hour minute min day year inch in cm am pm',
);

export const FOODS_ONLY_IN_THE_PLURAL = wordSet('sweet crisp green savory');

/** Tell kinds of one food apart, where its publisher does not say what it is a kind of. */
export const VARIETY_WORDS = wordSet(
  'white brown red whole wheat skim 1 2 light diet low fat greek',
);

export const HOT_DRINKS = wordSet('tea coffee espresso americano brew decaf cuppa');
