import { searchWords } from '../words';

// What people type, then what the catalogue calls it. `=` works both ways, `>` one way.
// `<` leads to the kind that a food belongs to, for when none goes by its own name.
const TABLE = `
aubergine = eggplant; brinjal > eggplant; courgette = zucchini; marrow squash > zucchini
rocket > arugula; coriander = cilantro; beetroot > beet; swede > rutabaga; capsicum > bell pepper
spring onion > green onion; scallion = green onion; sweet pepper = bell pepper
red pepper > red bell pepper; green pepper > green bell pepper
sweetcorn > corn; sweet corn > corn
maize > corn; mangetout > snow pea; string bean > green bean; french bean > green bean
runner bean < green bean; haricot vert > green bean; broad bean > fava bean
butter bean > lima bean; haricot bean > navy bean; garbanzo = chickpea; garbanzo bean > chickpea
chick pea > chickpea; chana > chickpea; pak choi = bok choy; cos > romaine; silverbeet > chard
lady finger > okra; spud > potato; tater > potato; yam < sweet potato; kumara > sweet potato
jacket potato > baked potato; mash > mashed potato; veggie = vegetable; veg > vegetable
sprout > brussels sprout; gherkin > pickle; shroom > mushroom; avo > avocado; cuke > cucumber
rockmelon > cantaloupe; pawpaw > papaya; mandarin = tangerine; satsuma < tangerine
sultana < raisin; kiwifruit > kiwi; kiwi fruit > kiwi; dried plum > prune; groundnut > peanut
filbert > hazelnut; pepita > pumpkin seed; linseed > flaxseed; flax > flaxseed
prawn = shrimp; king prawn > shrimp; calamari = squid; lox > smoked salmon; tuna fish > tuna
fish finger > fish stick; mince > ground beef; minced > ground; mince > ground
hamburger meat > ground beef; burger > hamburger; beefburger > hamburger; gammon < ham
rasher > bacon; streaky bacon > bacon; banger > sausage; frankfurter = hot dog; wiener > hot dog
frank > hot dog; brat > bratwurst; mutton < lamb; rib eye = ribeye; chook > chicken
lunch meat > luncheon meat; cold cut > luncheon meat; bean curd > tofu; soya > soy
hard boiled > boiled; soft boiled > boiled; hardboiled > boiled
omelette > omelet; yoghurt > yogurt; yoghourt > yogurt; froyo > frozen yogurt
skimmed > skim; nonfat milk > skim milk; fat free milk > skim milk; nonfat = fat free
semi skimmed milk > 2% milk; full fat milk > whole milk; full cream milk > whole milk
lowfat = low fat; double cream > heavy cream; whipping cream > heavy cream
single cream > light cream; soured cream > sour cream; parm > parmesan; parmigiano > parmesan
bleu > blue; mozz > mozzarella; chevre > goat cheese; clarified butter > ghee; marg > margarine
porridge > oatmeal; rolled oat > oat; porridge oat > oat; wholemeal > whole wheat
wholegrain > whole grain; brown bread > whole wheat bread; toast > toasted bread; pitta > pita; roti = chapati
cornflour > cornstarch; icing sugar > powdered sugar; caster sugar > sugar; treacle > molasses
confectioner sugar > powdered sugar; hotcake > pancake; doughnut = donut
biscuit < cookie; crisp > potato chip; potato crisp > potato chip; fry > french fry
hot chip > french fry; candy floss > cotton candy; ice lolly > popsicle; sweet > candy
choc > chocolate; choccy > chocolate; jello > gelatin dessert; preserve = jam
mayo = mayonnaise; catsup > ketchup; tomato ketchup > ketchup; bbq = barbecue; guac > guacamole
houmous > hummus; evoo > olive oil; rapeseed > canola; pasta sauce > marinara sauce
spaghetti sauce > marinara sauce; ranch > ranch dressing; chilli > chili; chile > chili
pb > peanut butter; pbj > peanut butter jelly sandwich; pb j > peanut butter jelly sandwich
blt > bacon lettuce tomato sandwich; mac = macaroni; lasagne > lasagna; spag > spaghetti
spag bol > spaghetti meat sauce; bolognese > meat sauce; sarnie > sandwich; hoagie > sub
toastie > grilled sandwich; slaw > coleslaw; potsticker < dumpling; gyoza < dumpling
kebab > kabob; dhal > dal; daal > dal; oj > orange juice; soda > cola; soda > soft drink
pop > cola; soda pop > cola; fizzy drink > soft drink; coke = coca cola
mtn = mountain; dr = doctor; seltzer > sparkling water; fizzy water > sparkling water
club soda > sparkling water; h 2 o > water; black coffee > coffee; americano < coffee
java > coffee; cuppa > tea; black tea > tea; cocoa > hot chocolate; hot cocoa > hot chocolate
lager < beer; whisky > whiskey; bourbon < whiskey; scotch < whiskey; vino > wine; decaf > decaffeinated
champagne < sparkling wine; prosecco < sparkling wine; cava < sparkling wine; cognac < brandy
boba > bubble tea; polenta > cornmeal mush; kasha > buckwheat groat; latke > potato pancake
pitaya > dragon fruit; muskmelon > cantaloupe; purple cabbage > red cabbage; snail > escargot
pignoli > pine nut; soda cracker > saltine; prawn cracker > shrimp chip; black pudding > blood sausage
eggy bread > french toast; garden pea > pea; petit pois > pea; sugar snap < snow pea; mooli > daikon
cornmeal porridge > cornmeal mush; plain flour > flour; bicarb > baking soda; demerara > brown sugar
pilsner < beer; stout < beer; pale ale < beer; ipa < beer higher alcohol
chai < chai latte; whey > protein powder; soba > japanese noodle soba
meatloaf > meat loaf; kimchee > kimchi; salame > salami
garden salad < salad; side salad < salad; green salad < salad; basmati > basmati rice
cabernet > cabernet sauvignon; orzo < pasta
lite = light; tinned > canned; steamed > cooked; boiled > cooked; grilled > cooked
baked > cooked; roasted > cooked; roast = roasted
`;

interface Synonym {
  typed: string[];
  meant: string[];
  isBroader?: boolean;
}

function readRule(rule: string): Synonym[] {
  const [typed = [], meant = []] = rule.split(/[=><]/).map(searchWords);
  const oneWay = { typed, meant, isBroader: rule.includes('<') };
  return rule.includes('=') ? [oneWay, { typed: meant, meant: typed }] : [oneWay];
}

/** Keyed by the first word that is typed. */
function readTable(table: string) {
  const synonyms = new Map<string, Synonym[]>();
  for (const synonym of table.trim().split(/[;\n]/).flatMap(readRule)) {
    const [first = ''] = synonym.typed;
    synonyms.set(first, [...(synonyms.get(first) ?? []), synonym]);
  }
  return synonyms;
}

export const SYNONYMS = readTable(TABLE);

/** Words that mean another food in the UK and Ireland than in the catalogue's US sources. */
export const BRITISH_MEANINGS = readTable(`
chip > french fry; biscuit > cookie; jelly > gelatin dessert; cider > hard cider`);
