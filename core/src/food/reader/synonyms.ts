import { searchWords } from '../words';

// What people type, then what the catalogue calls it. `=` works both ways, `>` one way.
// `<` leads to the kind that a food belongs to, for when none goes by its own name.
const TABLE = `
aubergine = eggplant; brinjal > eggplant; courgette = zucchini; marrow squash > zucchini
rocket > arugula; coriander = cilantro; beetroot > beet; swede > rutabaga; capsicum > bell pepper
spring onion > green onion; scallion = green onion; sweet pepper = bell pepper
red pepper > sweet red pepper; green pepper > sweet green pepper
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
toastie > grilled sandwich; toasties > grilled sandwich; slaw > coleslaw; potsticker < dumpling; gyoza < dumpling
kebab > kabob; portobello > portabella; dhal > dal; daal > dal; oj > orange juice; soda > cola; soda > soft drink
pop > cola; soda pop > cola; fizzy drink > soft drink; coke = coca cola
mtn = mountain; dr = doctor; seltzer > sparkling water; fizzy water > sparkling water
club soda > sparkling water; h 2 o > water; black coffee > coffee; americano < coffee
java > coffee; cuppa > tea; black tea > tea; cocoa > hot chocolate; hot cocoa > hot chocolate
lager < beer; whisky > whiskey; bourbon < whiskey; scotch < whiskey; vino > wine; decaf > decaffeinated
decaf > decaffeinated coffee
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
fruity > fruit; flavored > flavor; dried > dry; lite = light; tinned > canned; steamed > cooked; boiled > cooked; grilled > cooked
baked > cooked; roasted > cooked; roast = roasted
frijoles > beans; frijoles negros > black beans; frijoles refritos > refried beans; arroz > rice
arroz con leche > rice pudding; pollo > chicken; carne de res > beef; carne molida > ground beef
bistec > steak; cerdo > pork; puerco > pork; pavo > turkey; jamon > ham; tocino > bacon
pescado > fish; atun > tuna; camarones > shrimp; huevo > egg; huevos revueltos > scrambled eggs
leche > milk; mantequilla > butter; aguacate > avocado; manzana > apple; naranja > orange
fresas > strawberries; sandia > watermelon; uvas > grapes; durazno > peach
papas fritas > french fries; camote > sweet potato; cebolla > onion; lechuga > lettuce
zanahoria > carrot; maiz > corn; lentejas > lentils; cacahuates > peanuts; avena > oats
jugo > juice; cerveza > beer; yuca > cassava; maduros > fried ripe plantains; bhindi > okra
aloo > potato; gobi > cauliflower; palak > spinach; baingan > eggplant; matar > peas
gajar > carrot; pyaz > onion; tamatar > tomato; kheera > cucumber; karela > bitter melon
rajma > kidney beans; moong > mung; masoor > red lentils; chawal > rice; dahi > yogurt
doodh > milk; makhan > butter; murgh > chicken; machli > fish; jhinga > shrimp; kela > banana
amrood > guava; anar > pomegranate; badam > almonds; kaju > cashews; akhrot > walnuts
kishmish > raisins; khajur > dates; besan > chickpea flour; sooji > semolina; chapatti > chapati
biriyani > biryani; murmura > puffed rice; formaggio > cheese; funghi > mushrooms
melanzane > eggplant; gamberi > shrimp; vongole > clams; tonno > tuna; polpette > meatballs
salsiccia > sausage; parmigiano reggiano > parmesan cheese; poulet > chicken; boeuf > beef
jambon > ham; saumon > salmon; moules > mussels; oeuf > egg; frites > french fries
haricots verts > green beans; champignons > mushrooms; pain au chocolat > chocolate croissant
pain perdu > french toast; crudites > raw vegetables; gohan > rice; tamago > egg; ebi > shrimp
maguro > tuna; unagi > eel; hamachi > yellowtail; ika > squid; tako > octopus; ikura > salmon roe
shoyu > soy sauce; ahi > yellowfin tuna; doufu > tofu; jiaozi > dumplings; chao fan > fried rice
jook > congee; gai lan > chinese broccoli; cos lettuce > romaine lettuce
coriander leaves > cilantro; sharon fruit > persimmon; roasties > roasted potatoes
butty > sandwich; cheese toastie > grilled cheese sandwich; egg mayo > egg salad
skimmed milk > skim milk; natural yoghurt > plain yogurt; black treacle > molasses
rapeseed oil > canola oil; fairy cake > cupcake; liquorice > licorice; tartare sauce > tartar sauce
filo > phyllo; wombok > napa cabbage; nugs > nuggets; nuggies > nuggets; tendies > chicken tenders
glizzy > hot dog; sammich > sandwich; sammie > sandwich; sando > sandwich
acv > apple cider vinegar; broc > broccoli; cauli > cauliflower; zukes > zucchini
zoodles > zucchini noodles; strawbs > strawberries; nanner > banana; kraut > sauerkraut
curd > yogurt; chole < chickpea curry; sabzi = bhaji; sabji > bhaji; subzi > bhaji; halwa > halva
phulka < chapati; pav < bread roll; parotta > paratha; chaas < buttermilk; kheer < rice pudding
payasam < rice pudding; chikoo > sapodilla; mosambi < orange; sabudana > tapioca; dalia < bulgur
methi > fenugreek; jeera > cumin; lauki > bottle gourd; malai < cream; khichdi > khichadi
jalebi > jellabi; pulao = pilau; pulao < pilaf; kabab > kebab; momo < dumpling; mandu < dumpling
siu mai < dumpling; shumai < dumpling; kimbap < sushi roll; sashimi < raw; goujon < tender
bap < roll; chipolata < sausage; pud > pudding; benny > benedict; tatties > potato
broccolini < broccoli; tenderstem < broccoli; beefsteak tomato < tomato; roma tomato < plum tomato
instant noodle < ramen; long black < coffee; mezcal < tequila
porter < beer; sambuca < liqueur; limoncello < liqueur; ouzo < liqueur
bk > burger king; dq > dairy queen; mcd > mcdonald; maccas > mcdonald; sbux > starbucks
crawdads > crayfish; chitlins > chitterlings; brewski > beer; booch > kombucha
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
