import { singular } from '@tracker/core/food/words';

// Most of Open Food Facts is in French, German, Spanish or Italian, while the foods that have
// servings to lend are in English. Each line is an English noun, then its folded translations.
const TABLE = `
  drink boisson getrank bebida bevanda refresco; juice jus saft zumo jugo succo; milk lait milch leche
  water eau wasser agua acqua; lemonade limonade; beer biere bier cerveza birra; cider cidre
  wine vin wein vino; syrup sirop sirup; soup soupe potage veloute suppe sopa zuppa
  cheese fromage kase queso formaggio emmental comte chevre tomme raclette; butter beurre mantequilla burro
  yogurt yaourt yogourt joghurt yogur yoghurt; egg oeuf eier huevo uova; gelato glace helado
  bread pain brot baguette brioche; cookie sable keks galleta biscotti galette gaufrette
  cake gateau kuchen bizcocho; pie tarte tartelette tourte; waffle gaufre; cereal cereale
  pasta nudeln coquillette nouille; rice riz reis arroz riso; flour farine mehl harina
  ham jambon schinken jamon; sausage saucisse wurst salchicha boudin chipolata merguez
  salami saucisson salchichon rosette; bacon lardon speck; chicken poulet hahnchen pollo
  beef boeuf; pork porc cerdo; turkey dinde pavo; duck canard; spread rillette terrine tartiner
  salmon saumon lachs; tuna thon thunfisch atun tonno; shrimp crevette; mackerel maquereau maquereaux
  fish poisson cabillaud colin truite; chocolate chocolat schokolade cioccolato; candy bonbon caramelo
  bar barre riegel barrita; jam confiture gelee konfiture mermelada confettura; honey miel honig miele
  sugar sucre zucker azucar; oil huile aceite olio; vinegar vinaigre essig vinagre; mustard moutarde senf
  salad salade salat ensalada taboule; applesauce compote; bean haricot; lentil lentille lenteja
  mushroom champignon; pickle cornichon; almond amande mandeln almendra; peanut cacahuete erdnusse
  hazelnut noisette; nut noix; mix preparation preparado preparato; powder poudre; seasoning epice`;

/** The English for a food noun, by its singular in another language. */
export const IN_ENGLISH = new Map(
  TABLE.trim()
    .split(/\s*[;\n]\s*/)
    .flatMap((line) => {
      const [english = '', ...others] = line.split(' ');
      return others.map((other) => [singular(other), english] as const);
    }),
);
