// The columns are explained in starterFoods.ts.

export const FRUIT = `
*Apple | 63101000 | g | 61 0.2 14.8 0.2 2.1 12.1 0 | 1 medium=182; 1 small=149; 1 large=223; 1 cup, sliced=110
*Banana | 63107010 | g | 97 0.7 22.7 0.3 1.7 15.8 0 | 1 banana=118; 1 small=101; 1 large=136; 1 cup, sliced=150
*Orange | 61119010 | g | 50 0.9 11.8 0.1 2.2 9 4 | 1 orange=131; 1 large=184; 1 cup, sections=180
*Strawberries | 63223020 | g | 36 0.6 8 0.2 1.8 4.9 0 | 1 cup=150; 1 berry=18
*Blueberries | 63203010 | g | 64 0.7 14.6 0.3 2.4 9.4 0 | 1 cup=148; 1 handful=40
Raspberries | 63219000 | g | 57 1 12.9 0.2 6.5 2.7 0 | 1 cup=123; 1 handful=40
Blackberries | 63201010 | g | 43 1.4 9.6 0.5 5.3 4.9 1 | 1 cup=144; 1 handful=40
*Grapes | 63123000 | g | 83 0.9 19.4 0.2 0.9 16.7 5 | 1 cup=151; 1 grape=5
*Peach | 63135010 | g | 46 0.9 10.1 0.3 1.5 8.4 13 | 1 peach=150; 1 cup, sliced=154
Pear | 63137010 | g | 59 0.4 15.2 0.2 3.1 9.7 3 | 1 pear=178; 1 cup, sliced=140
Plum | 63143010 | g | 46 0.7 11.4 0.3 1.4 9.9 0 | 1 plum=66
Nectarine | 63131010 | g | 43 1.1 9.2 0.3 1.5 7.9 13 | 1 nectarine=142
Apricot | 63103010 | g | 48 1.4 11.1 0.4 2 9.2 1 | 1 apricot=35
Cherries | 63115010 | g | 71 1 16.2 0.2 2.1 13.9 0 | 1 cup=150; 1 cherry=8
Mango | 63129010 | g | 60 0.8 15 0.4 1.6 13.7 1 | 1 cup=165; 1 mango=210
Pineapple | 63141010 | g | 60 0.5 14.1 0.2 0.9 11.4 0 | 1 cup=165; 1 slice=84
*Watermelon | 63149010 | g | 30 0.6 7.6 0.2 0.4 6.2 1 | 1 cup=152; 1 wedge=286
Cantaloupe | 63109010 | g | 38 0.8 8.2 0.2 0.8 7.9 30 | 1 cup=156; 1 wedge=69
Honeydew melon | 63127010 | g | 36 0.5 9.1 0.1 0.8 8.1 18 | 1 cup=170; 1 wedge=125
Kiwi | 63126500 | g | 64 1.1 14 0.4 3 9 5 | 1 kiwi=75; 1 cup, sliced=180
Grapefruit | 61101010 | g | 42 0.8 10.7 0.1 1.6 6.9 0 | 1/2 grapefruit=128; 1 cup, sections=230
Clementine | 61100600 | g | 53 0.8 13.3 0.3 1.8 10.6 2 | 1 clementine=74
Tangerine | 61125010 | g | 53 0.8 13.3 0.3 1.8 10.6 2 | 1 tangerine=88
Lemon | 61113010 | g | 29 1.1 9.3 0.3 2.8 2.5 2 | 1 lemon=58; 1 wedge=7
Lime | 61116010 | g | 30 0.7 10.5 0.2 2.8 1.7 2 | 1 lime=67; 1 wedge=8
Pomegranate | 63145010 | g | 83 1.7 18.7 1.2 4 13.7 3 | 1/2 cup of seeds=87; 1 pomegranate=282
Papaya | 63133010 | g | 43 0.5 10.8 0.3 1.7 7.8 8 | 1 cup=145
Fig | 63119010 | g | 74 0.8 19.2 0.3 2.9 16.3 1 | 1 fig=50
*Avocado | 63105010 | g | 160 2 8.5 14.7 6.7 0.7 7 | 1/2 avocado=75; 1 avocado=150; 1 slice=15
Raisins | 62125100 | g | 299 3.3 79.3 0.3 4.5 65.2 26 | 1/4 cup=40; 1 tbsp=9; 1 small box=43
Dates | 62110100 | g | 282 2.5 75 0.4 8 63.4 2 | 1 date=8; 1 Medjool date=24
Prunes | 62122100 | g | 240 2.2 63.9 0.4 7.1 38.1 2 | 5 prunes=48; 1 prune=9.5
Dried cranberries | 62109100 | g | 308 0.2 82.8 1.1 5.3 72.6 5 | 1/4 cup=40; 1 tbsp=10
Applesauce | 63101110 | g | 75 0.3 18 0.2 1 15.6 1 | 1/2 cup=123; 1 snack cup=113
Fruit salad | 63311000 | g | 59 0.6 13.9 0.2 1.5 10.5 4 | 1 cup=175
Olives | 75510000 | g | 116 0.8 6 10.9 1.6 0 735 | 5 olives=20; 1 olive=4
`;

export const VEGETABLES = `
*Broccoli | 72201100 | g | 39 2.6 6.3 0.3 2.4 1.4 36 | 1 cup=90; 1 floret=10
*Carrot | 73101010 | g | 44 0.9 9.7 0.2 2.9 4.8 75 | 1 carrot=61; 1 cup, chopped=128; 1 baby carrot=10
*Spinach | 72125100 | g | 27 2.9 2.4 0.6 1.6 0.4 111 | 1 cup=30; 1 handful=25
*Tomato | 74101000 | g | 20 0.8 4 0.3 1.2 2.6 4 | 1 tomato=123; 1 slice=20; 1 cup, chopped=180
Cherry tomatoes=13-519 | 74101000 | g | 20 0.8 4 0.3 1.2 2.6 4 | 1 cup=149; 1 tomato=17
*Cucumber | 75111000 | g | 16 0.6 3 0.2 0.5 1.7 2 | 1 cup, sliced=120; 1 cucumber=200; 1 slice=10
*Lettuce | 75113000 | g | 20 0.9 3.7 0.1 1.3 1.1 23 | 1 cup=35; 1 leaf=8
Romaine lettuce | 72116000 | g | 21 1 4.1 0.1 1.8 1.2 23 | 1 cup=47; 1 leaf=10
Mixed salad greens | 75114000 | g | 21 1.3 3.4 0.2 1.4 1 41 | 2 cups=70; 1 cup=35
Kale | 72119190 | g | 43 2.9 4.4 1.5 4.1 0.8 53 | 1 cup=25
Arugula | 75113080 | g | 25 2.6 3.7 0.7 1.6 2.1 27 | 1 cup=20
Cabbage | 75103000 | g | 31 1 6.4 0.2 2.5 3.2 16 | 1 cup, shredded=70; 1 leaf=23
Cauliflower | 75107000 | g | 25 1.9 5 0.3 2 1.9 30 | 1 cup=107; 1 floret=13
Brussels sprouts | 11099 | g | 36 2.6 7.1 0.5 2.6 1.7 21 | 1 cup=156; 1 sprout=21
Asparagus | 75100800 | g | 20 2.2 3.9 0.1 2.1 1.9 2 | 6 spears=96; 1 spear=16; 1 cup=134
Green beans | 75101800 | g | 40 2 7.4 0.3 3 2.3 0 | 1 cup=100
Peas | 11305 | g | 84 5.4 15.6 0.2 5.5 5.9 3 | 1/2 cup=80; 1 cup=160
Corn | 11168 | g | 96 3.4 21 1.5 2.4 4.5 1 | 1/2 cup=75; 1 ear=103
Corn on the cob | 11168 | g | 96 3.4 21 1.5 2.4 4.5 1 | 1 ear=103
*Onion | 75117020 | g | 38 0.9 8.5 0.1 1.7 5.8 1 | 1 onion=110; 1/2 cup, chopped=80; 1 slice=14
Green onion | 11291 | g | 32 1.8 7.3 0.2 2.6 2.3 16 | 1 onion=15; 1 tbsp, chopped=6
Garlic | 75111500 | g | 143 6.6 28.2 0.4 2.7 1 17 | 1 clove=3; 1 tsp=2.8
Bell pepper | 75122000 | g | 27 0.8 5.7 0.1 1 3.3 0 | 1 pepper=119; 1 cup, chopped=149
Mushrooms | 75115000 | g | 31 2.9 4.1 0.4 1.7 2 6 | 1 cup=70; 1 mushroom=18
Zucchini | 11477 | g | 17 1.2 3.1 0.3 1 2.5 8 | 1 zucchini=196; 1 cup, sliced=113
Eggplant | 75111200 | g | 25 1 5.9 0.2 3 3.5 2 | 1 cup=82; 1 eggplant=458
Celery | 75109000 | g | 17 0.5 3.3 0.2 1.6 1.3 97 | 1 stalk=40; 1 cup, chopped=101
Beets | 75102500 | g | 43 1.6 9.6 0.2 2.8 6.8 78 | 1 beet=82; 1 cup=136
Radish | 11429 | g | 16 0.7 3.4 0.1 1.6 1.9 39 | 1 radish=4.5; 1 cup, sliced=116
Butternut squash | 11486 | g | 40 0.9 10.5 0.1 3.2 2 4 | 1 cup=205
Artichoke | 11008 | g | 53 2.9 12 0.3 5.7 1 60 | 1 artichoke=120
Leek | 11246 | g | 61 1.5 14.2 0.3 1.8 3.9 20 | 1 leek=89
Bok choy | 11116 | g | 13 1.5 2.2 0.2 1 1.2 65 | 1 cup, shredded=70
Pumpkin | 11422 | g | 26 1 6.5 0.1 0.5 2.8 1 | 1 cup=116
*Potato | 11365 | g | 87 1.9 20.1 0.1 1.8 0.9 4 | 1 medium=170; 1 small=130; 1 large=300; 1 cup=156
Baked potato | 11674 | g | 93 2.5 21.2 0.1 2.2 1.2 10 | 1 medium=173; 1 large=299
Mashed potatoes | 71501000 | g | 114 2.2 17.6 4.1 1.2 2.1 210 | 1 cup=250; 1/2 cup=125
*Sweet potato | 11508 | g | 90 2 20.7 0.2 3.3 6.5 36 | 1 medium=114; 1 large=180; 1 cup=200
*French fries | 71401030 | g | 312 3.4 41.4 14.7 3.8 0.3 210 | 1 medium order=117; 1 small order=71; 1 large order=154; 10 fries=50
Hash browns | 71404000 | g | 217 2.6 28.2 11.5 3.2 0.3 398 | 1 patty=55; 1 cup=160
Pickle | 75503010 | g | 14 0.5 2 0.4 1 1.3 808 | 1 spear=35; 1 slice=7
Edamame | 41420020 | g | 140 11.5 8.6 7.6 5 2.1 127 | 1/2 cup=80; 1 cup=160
Black beans | 16015 | g | 132 8.9 23.7 0.5 8.7 0.3 1 | 1/2 cup=86; 1 cup=172
Kidney beans | 16028 | g | 127 8.7 22.8 0.5 6.4 0.3 1 | 1/2 cup=89; 1 cup=177
Pinto beans | 16043 | g | 143 9 26.2 0.7 9 0.3 1 | 1/2 cup=86; 1 cup=171
Baked beans | 41201010 | g | 105 4.5 21.6 0.9 4.4 8.2 391 | 1/2 cup=130; 1 cup=260
Refried beans | 41205010 | g | 90 5 13.6 2 3.7 0.5 370 | 1/2 cup=130; 1 cup=260
Chickpeas | 16057 | g | 164 8.9 27.4 2.6 7.6 4.8 7 | 1/2 cup=82; 1 cup=164
Lentils, cooked | 16070 | g | 116 9 20.1 0.4 7.9 1.8 2 | 1/2 cup=99; 1 cup=198
Tofu | 16126 | g | 78 9 2.9 4.2 0.9 0.6 12 | 3 oz=85; 1/2 cup=126
Hummus | 41205070 | g | 243 7.4 14.9 17.1 5.4 0.3 438 | 2 tbsp=30; 1/4 cup=60
`;

const shapes = (state: string) =>
  'Penne,Rigatoni,Macaroni,Farfalle,Rotini,Linguine,Fettuccine,Angel hair'
    .split(',')
    .map((shape) => `${shape}, ${state}`)
    .join('; ');

export const GRAINS = `
*White rice, cooked; Basmati rice, cooked=11-858; Jasmine rice, cooked=11-875 | 56205008 | g | 129 2.7 28 0.3 0.4 0.1 245 | 1 cup=158; 1/2 cup=79
White rice, dry; Basmati rice, dry=11-857; Jasmine rice, dry=11-874 | 20044 | g | 365 7.1 80 0.7 1.3 0.1 5 | 1/4 cup=46; 1 cup=185
Brown rice, cooked | 56205018 | g | 123 2.4 25.8 1.1 1 0.2 201 | 1 cup=196; 1/2 cup=98
Sticky rice, cooked; Sushi rice, cooked | 56205190 | g | 96 2 21 0.2 1 0.1 227 | 1 cup=174
*Pasta, cooked; Fusilli, cooked=11-720; Tagliatelle, cooked=11-727; ${shapes('cooked')} | 56130000 | g | 157 5.8 30.7 0.9 1.8 0.6 232 | 1 cup=140
Spaghetti, cooked=11-722 | 56130000 | g | 157 5.8 30.7 0.9 1.8 0.6 232 | 1 cup=140
Pasta, dry; Spaghetti, dry; Fusilli, dry; Tagliatelle, dry; ${shapes('dry')} | 20120 | g | 371 13 74.7 1.5 3.2 2.7 6 | 2 oz=57
Whole wheat pasta, cooked | 56132990 | g | 148 6 29.9 1.7 3.9 0.8 235 | 1 cup=140
Noodles, cooked | 56112000 | g | 137 4.5 25 2.1 1.2 0.4 236 | 1 cup=160
Quinoa, cooked | 56204005 | g | 120 4.4 21.2 1.9 2.8 0.9 163 | 1 cup=185; 1/2 cup=93
Couscous, cooked | 56207160 | g | 111 3.8 23.1 0.2 1.4 0.1 189 | 1 cup=157
*Oatmeal | 56203056 | g | 64 2.2 11.4 1.1 1.7 0.2 70 | 1 cup=240
*Oats | 57602100 | g | 379 13.2 67.7 6.5 10.1 1 6 | 1/2 cup=40; 1 cup=81; 1 tbsp=5
Granola | 57227000 | g | 420 9.8 67.4 13 7.4 22.2 161 | 1/2 cup=55; 1/4 cup=28
Corn flakes | 57134000 | g | 365 6.4 79.5 1.6 3.5 9.4 703 | 1 cup=28
Cereal | 57100100 | g | 379 7.7 77.7 4 6.6 25.4 527 | 1 cup=40
Grits | 56200990 | g | 71 1.2 12.2 1.8 0.7 0.1 81 | 1 cup=240
*White bread | 51101000 | g | 267 9.4 49.2 3.6 2.3 5.3 450 | 1 slice=28; 1 thick slice=43
*Whole wheat bread | 51300110 | g | 254 12.3 43.1 3.6 6 4.4 430 | 1 slice=36; 1 thin slice=24
Whole wheat toast | 51300120 | g | 279 13.5 47.4 3.9 6.6 4.9 473 | 1 slice=33
Multigrain bread | 51601020 | g | 265 13.4 43.3 4.2 7.4 6.4 360 | 1 slice=36
Sourdough bread | 51133010 | g | 272 10.8 51.9 2.4 2.2 4.6 602 | 1 slice=50; 1 small slice=31
Rye bread | 51401010 | g | 259 8.5 48.3 3.3 5.8 3.9 570 | 1 slice=32
Toast | 51101010 | g | 293 10.4 54.1 3.9 2.5 5.9 495 | 1 slice=25
Baguette | 51107010 | g | 272 10.8 51.9 2.4 2.2 4.6 602 | 1 piece=64; 1 baguette=324
Garlic bread | 51121015 | g | 349 8.3 41.6 16.6 2.5 3.7 620 | 1 slice=39
Pita bread | 51109100 | g | 275 9.1 55.7 1.2 2.2 1.3 536 | 1 pita=57
Naan | 51108100 | g | 311 11.1 50.2 7.3 5.2 3.7 508 | 1 piece=90
*Bagel | 51180010 | g | 264 10.6 52.4 1.3 1.6 8.4 422 | 1 bagel=105; 1 mini bagel=26
English muffin | 51186010 | g | 227 8.9 44.2 1.7 3.5 3.5 425 | 1 muffin=58
Croissant | 51166000 | g | 406 8.2 45.8 21 2.6 11.3 300 | 1 croissant=57; 1 large=67
Dinner roll | 51150000 | g | 279 9.8 50.1 3.9 1.8 7.3 494 | 1 roll=28
Hamburger bun | 51154100 | g | 267 9.4 49.2 3.6 2.3 5.3 450 | 1 bun=52
Flour tortilla | 52215200 | g | 306 8.2 49.4 8 3.5 3.7 700 | 1 medium=45; 1 large=71
Corn tortilla | 52215100 | g | 218 5.7 44.6 2.9 6.3 0.9 45 | 1 tortilla=28
*Pancakes | 55101000 | g | 282 7.4 35.3 12.1 2.1 7.1 508 | 2 pancakes=100; 1 pancake=50
Waffle | 55201000 | g | 373 8.7 41.5 18.8 2.5 8.3 597 | 1 waffle=75; 1 toaster waffle=35
French toast | 55301000 | g | 273 10.4 32.3 11.4 1.2 10.1 302 | 1 slice=65
Blueberry muffin | 52302010 | g | 375 4.5 53 16.1 1.1 31.5 336 | 1 muffin=113; 1 mini muffin=25
Cornbread | 52202060 | g | 287 6.6 42.9 9.8 1.5 6.9 485 | 1 piece=65
Crackers | 54001000 | g | 510 6.6 61.3 26.4 2.3 8.2 726 | 5 crackers=15; 1 cracker=3
Rice cake | 54318500 | g | 392 7.1 81.1 4.3 4.2 0.9 71 | 1 cake=9
Flour | 20081 | g | 364 10.3 76.3 1 2.7 0.3 2 | 1/4 cup=31; 1 cup=125; 1 tbsp=8
`;

export const PROTEIN = `
*Egg | 31101010 | g | 143 12.4 1 10 0 0.2 129 | 1 large egg=50; 1 medium egg=44; 1 extra large egg=56
Egg yolk | 31110010 | g | 328 16.2 1 28.8 0 0.6 48 | 1 yolk=17
Boiled egg | 31103010 | g | 143 12.4 1 10 0 0.2 129 | 1 egg=50
Fried egg | 1128 | g | 196 13.6 0.8 14.8 0 0.4 207 | 1 egg=46
Scrambled eggs | 1132 | g | 149 10 1.6 11 0 1.4 145 | 2 eggs=122; 1 egg=61; 1 cup=220
Omelet | 1130 | g | 154 10.6 0.6 11.7 0 0.3 155 | 1 two-egg omelet=122; 1 three-egg omelet=183
Egg white | 31108010 | g | 52 10.7 2.4 0 0 0.7 166 | 1 egg white=33; 1 cup=243
*Chicken breast, cooked | 5064 | g | 165 31 0 3.6 0 0 74 | 1 breast=172; 3 oz=85; 1 cup, diced=140
Chicken breast, raw | 5062 | g | 120 22.5 0 2.6 0 0 45 | 4 oz=113; 1 breast=272
Chicken thigh, cooked | 5098 | g | 179 24.8 0 8.2 0 0 106 | 1 thigh=116; 3 oz=85
Chicken drumstick, cooked | 5069 | g | 191 23.4 0 10.2 0 0 123 | 1 drumstick=105
Chicken wings, cooked | 5103 | g | 254 23.8 0 16.9 0 0 98 | 4 wings=136; 1 wing=34
Chicken nuggets | 24198729 | g | 307 15.9 14.9 20.4 0.9 0.1 594 | 6 nuggets=96; 1 nugget=16
Fried chicken | 24107070 | g | 251 21.8 7.1 15 0.2 0 671 | 1 piece=110
Turkey breast, roasted | 24201120 | g | 139 28.8 0 2.1 0 0 467 | 3 oz=85; 1 slice=28
Duck, cooked, with skin | 24300110 | g | 336 18.9 0 28.2 0 0 221 | 1 breast=120; 1 leg=90
Ground turkey, cooked | 24207000 | g | 211 26.9 0 11.5 0 0 412 | 3 oz=85; 1 cup=125
*Ground beef, cooked | 21500100 | g | 261 25.6 0 16.8 0 0 381 | 3 oz=85; 1 patty=85; 1 cup=125
*Steak | 21101000 | g | 229 27 0 12.9 0 0 369 | 1 steak=170; 3 oz=85
Sirloin steak | 21102150 | g | 239 27.1 0 14 0 0 361 | 1 steak=170; 3 oz=85
Ribeye steak | 21101170 | g | 260 25 0 17.7 0 0 362 | 1 steak=225; 3 oz=85
Deli turkey | 25230780 | g | 106 14.8 2.2 3.8 0 0.9 810 | 2 slices=56; 1 slice=28
Roast beef | 21401000 | g | 206 29.1 0 9.7 0 0 372 | 3 oz=85; 1 slice=28
Meatballs | 7972 | g | 286 14.4 8.1 22.2 2.3 3.5 666 | 3 meatballs=85; 1 meatball=28
Pork chop | 22101000 | g | 183 27.5 0 7.6 0 0 354 | 1 chop=145; 3 oz=85
Pork tenderloin | 22210300 | g | 134 24.7 0.1 3.4 0 0 339 | 3 oz=85
*Bacon | 22600200 | g | 484 37.4 1.9 35.8 0 1.6 1757 | 2 slices=16; 1 slice=8
Ham | 25230210 | g | 101 16.7 0.3 3.7 0 0 890 | 2 slices=56; 1 slice=28
Pork sausage | 25221405 | g | 325 18.5 1.4 27.3 0 1.1 814 | 1 link=25; 1 patty=35
Salami | 25221500 | g | 378 21.1 0.7 31.7 0 0.3 1756 | 3 slices=28
Pepperoni | 25221250 | g | 504 19.3 1.2 46.3 0 0 1582 | 14 slices=28; 1 slice=2
Lamb chop | 23101000 | g | 264 27.4 0 16.3 0 0 387 | 1 chop=90; 3 oz=85
Beef jerky | 21602100 | g | 410 33.2 11 25.6 1.8 9 1785 | 1 oz=28
*Salmon, cooked | 15237 | g | 206 22.1 0 12.4 0 0 61 | 1 fillet=170; 3 oz=85
Smoked salmon | 26137190 | g | 117 18.3 0 4.3 0 0 672 | 2 oz=57; 1 slice=20
*Tuna, canned | 26155110 | g | 85 19 0.1 0.9 0 0 219 | 1 can=115; 3 oz=85
Cod, cooked | 15016 | g | 105 22.8 0 0.9 0 0 78 | 1 fillet=180; 3 oz=85
Tilapia, cooked | 15262 | g | 128 26.2 0 2.7 0 0 56 | 1 fillet=87; 3 oz=85
Sardines, canned | 26139180 | g | 208 24.6 0 11.5 0 0 307 | 1 can=92; 1 sardine=12
Shrimp, cooked | 15271 | g | 99 24 0.2 0.3 ? ? 111 | 3 oz=85; 1 large shrimp=6
Scallops, cooked | 90240 | g | 111 20.5 5.4 0.8 0 0 667 | 3 oz=85
Lobster | 26311110 | g | 97 20.9 0 1 0 0 535 | 3 oz=85; 1 cup=145
Crab | 26305160 | g | 83 17.9 0 0.7 0 0 395 | 3 oz=85; 1 cup=135
Fish sticks | 26100270 | g | 277 11 21.7 16.2 1.5 1.7 402 | 4 sticks=100; 1 stick=25
*Almonds | 12061 | g | 579 21.2 21.6 49.9 12.5 4.4 1 | 1 oz=28; 1/4 cup=36; 1 almond=1.2
Walnuts | 12155 | g | 654 15.2 13.7 65.2 6.7 2.6 2 | 1 oz=28; 1/4 cup=29; 1 half=2
Cashews | 12087 | g | 553 18.2 30.2 43.9 3.3 5.9 12 | 1 oz=28; 1/4 cup=34; 1 cashew=1.5
Peanuts | 42111000 | g | 587 24.4 21.3 49.7 8.4 4.9 410 | 1 oz=28; 1/4 cup=36
Pistachios | 12151 | g | 560 20.2 27.2 45.3 10.6 7.7 1 | 1 oz=28; 1/4 cup=31
Hazelnuts | 42107000 | g | 628 15 16.7 60.8 9.7 4.3 0 | 1 oz=28; 1/4 cup=34
Pecans | 12142 | g | 691 9.2 13.9 72 9.6 4 0 | 1 oz=28; 1/4 cup=25
Mixed nuts | 42110000 | g | 610 19.6 20.9 53.8 7.4 4.5 313 | 1 oz=28; 1/4 cup=36
*Peanut butter | 42202000 | g | 598 22.2 22.3 51.4 5 10.5 426 | 2 tbsp=32; 1 tbsp=16
Almond butter | 42200500 | g | 641 20.7 21.1 52.7 9.6 4.4 232 | 2 tbsp=32; 1 tbsp=16
Chia seeds | 43108010 | g | 486 16.5 42.1 30.7 34.4 1.6 16 | 1 tbsp=12; 1 oz=28
Flaxseed | 43104000 | g | 545 18 34.4 37.3 23.1 1.6 37 | 1 tbsp=10
Sunflower seeds | 43102400 | g | 582 19.3 24.1 49.8 11.1 2.7 3 | 1 oz=28; 1/4 cup=35
Pumpkin seeds | 43101050 | g | 574 29.8 14.7 49.1 6.5 1.3 18 | 1 oz=28; 1/4 cup=32
Protein powder | 95230000 | g | 352 78.1 6.3 1.6 3.1 0 156 | 1 scoop=30
`;

export const DAIRY = `
*Whole milk | 11111000 | ml | 63 3.4 4.8 3.3 0 5 39 | 1 cup=240; 1 splash=30
*2% milk | 11112110 | ml | 52 3.5 5 2 0 5 40 | 1 cup=240; 1 splash=30
1% milk | 11112210 | ml | 44 3.5 5.3 1 0 5.1 40 | 1 cup=240; 1 splash=30
Skim milk | 11113000 | ml | 35 3.5 5.1 0.1 0 5.2 42 | 1 cup=240; 1 splash=30
Chocolate milk | 11511000 | ml | 67 3.5 11.3 0.9 0.1 9.8 70 | 1 cup=240
Almond milk, unsweetened | 11350020 | ml | 15 0.6 0.3 1.2 0 0 60 | 1 cup=240; 1 splash=30
Soy milk | 11320000 | ml | 55 3.5 5.4 2.1 0 4.7 34 | 1 cup=240; 1 splash=30
Oat milk | 11360200 | ml | 46 0.7 5.5 2.4 0.5 2.1 44 | 1 cup=240; 1 splash=30
*Yogurt, plain | 11411200 | g | 63 5.3 7 1.6 0 7 70 | 1 container=170; 1 cup=245
*Greek yogurt, plain | 11411420 | g | 59 10.3 3.6 0.4 0 3.3 36 | 1 container=170; 1 cup=245
*Cheddar cheese | 14104100 | g | 409 23.3 2.4 34 0 0.3 654 | 1 oz=28; 1 slice=21; 1/4 cup, shredded=28
Mozzarella | 14107010 | g | 296 23.7 4.4 20.4 0 1.8 699 | 1 oz=28; 1/4 cup, shredded=28; 1 stick=28
Parmesan | 14108010 | g | 412 29.9 8.4 28.8 0 0.4 1398 | 1 tbsp=5; 1 oz=28
Feta | 14104400 | g | 273 19.7 5.6 19.1 0 1.6 1034 | 1 oz=28; 1/4 cup, crumbled=38
Swiss cheese | 14109010 | g | 393 27 1.4 31 0 0 185 | 1 slice=21; 1 oz=28
American cheese | 14410110 | g | 340 16.8 7.2 27.2 0 4.7 1430 | 1 slice=21
Brie | 14103020 | g | 334 20.8 0.5 27.7 0 0.5 629 | 1 oz=28
Goat cheese | 14104700 | g | 364 21.6 0.1 29.8 0 0.1 415 | 1 oz=28
Ricotta | 14201500 | g | 148 9.6 6 9.5 0 0.3 102 | 1/4 cup=62
Cottage cheese | 14200100 | g | 82 11 4.3 2.3 0 4.1 321 | 1/2 cup=113; 1 cup=226
Cream cheese | 14301010 | g | 343 5.8 4.6 33.5 0 3.8 368 | 2 tbsp=29; 1 tbsp=14.5
Sour cream | 12310100 | g | 196 3.1 5.6 18 0 3.4 50 | 2 tbsp=30; 1 tbsp=15
Heavy cream | 12130100 | g | 343 2 3.8 35.6 0 2.9 21 | 1 tbsp=15; 1 cup=240
Half and half | 12120100 | g | 131 3.1 4.3 11.5 0 4.1 61 | 2 tbsp=30; 1 tbsp=15
Whipped cream | 12140000 | g | 346 1.9 9.5 33.5 0 8.6 20 | 2 tbsp=15
*Butter | 1001 | g | 717 0.9 0.1 81.1 0 0.1 643 | 1 tbsp=14; 1 tsp=4.7; 1 pat=5
Margarine | 81102010 | g | 717 0.2 0.7 80.7 0 0 751 | 1 tbsp=14; 1 tsp=4.7
`;
