// The columns are explained in starterFoods.ts.

export const DISHES = `
*Cheese pizza | 58106210 | g | 266 11.4 33.3 9.7 2.3 3.6 540 | 1 slice=107
Pepperoni pizza | 58106540 | g | 282 11.7 32 11.9 2.3 3.3 620 | 1 slice=111
*Hamburger | 27510521 | g | 288 17.5 20.7 14.4 0.7 3 355 | 1 hamburger=145
Cheeseburger | 27510155 | g | 296 17.9 18.7 16.2 0.6 3 438 | 1 cheeseburger=165
Hot dog | 27564000 | g | 296 10.9 23.7 17.4 0.8 3.9 681 | 1 hot dog in a bun=102
Grilled cheese sandwich | 14640100 | g | 343 11 28.1 20.8 1.2 4.5 822 | 1 sandwich=116
Peanut butter and jelly sandwich | 42302010 | g | 361 11.4 45.2 16.6 2.8 15 368 | 1 sandwich=112
Turkey sandwich | 27540010 | g | 189 12 26.5 3.7 1.2 3.2 624 | 1 sandwich=140
Ham sandwich | 27520210 | g | 187 12.9 25.6 3.7 1.2 2.8 662 | 1 sandwich=140
Tuna melt | 27550730 | g | 233 11 16.9 13.5 0.9 3.1 489 | 1 sandwich=200
Tuna salad | 27450060 | g | 194 10.1 2.9 15.8 0.4 2.1 418 | 1/2 cup=119
Burrito | 58102300 | g | 219 11.1 23.9 8.5 2.5 1.7 486 | 1 burrito=220
Taco | 58102000 | g | 246 15.3 15.6 13.6 2.2 0.3 367 | 1 taco=105
Quesadilla | 58104700 | g | 316 13.4 28.6 16.2 2 2.4 676 | 1 quesadilla=140
Nachos | 58104105 | g | 265 7.6 23.9 15.9 1.7 0.4 488 | 1 order=170
Mac and cheese | 58145110 | g | 223 8.7 23.1 10.5 1.2 2.4 358 | 1 cup=230
Lasagna | 58130011 | g | 139 7.5 16.2 5 1.6 3.3 390 | 1 piece=206; 1 cup=250
Spaghetti with meat sauce | 58146322 | g | 125 5.9 19.2 2.6 1.6 2.4 199 | 1 1/2 cups=375; 1 cup=250
Fried rice | 58150310 | g | 174 3.8 32.5 3.2 1.1 0.6 361 | 1 cup=166
Risotto | 58164520 | g | 166 5.2 20 7 0.3 0.1 322 | 1 cup=204
Egg roll, meatless; Spring roll | 58110110 | g | 270 5.6 30 14.1 2.3 5.6 463 | 1 roll=64; 1 mini roll=13
Pho | 28310330 | g | 77 5.8 5.6 3.3 0.4 0.5 365 | 1 bowl=490; 1 cup=245
Sushi | 58151100 | g | 94 2.9 18.4 0.7 1 2.1 428 | 6 pieces=180; 1 piece=30
Pad thai | 58137210 | g | 154 8.1 14.4 7.5 1.2 4.1 384 | 1 plate=400; 1 cup=200
Chicken curry | 27146150 | g | 107 6.5 6.5 6.5 1.4 2.6 376 | 1 1/2 cups=360; 1 cup=240
Ramen | 58407030 | g | 66 1.5 9 2.6 0.4 0.3 282 | 1 bowl=490; 1 cup=245
Chili | 27111400 | g | 118 9.8 10.3 4.3 3 1.5 340 | 1 cup=255
Chicken noodle soup | 58403040 | g | 53 3.8 6.2 1.4 0.7 0.8 248 | 1 cup=245; 1 can=525
Tomato soup | 6559 | g | 32 0.7 7.5 0.2 0.5 4 186 | 1 cup=245
Vegetable soup | 75649110 | g | 27 0.8 5.1 0.5 1 1.3 243 | 1 cup=245
Salad, no dressing | 75143000 | g | 24 1.1 4.6 0.2 1.5 1.9 39 | 1 side salad=94; 1 cup=73
Coleslaw | 75141000 | g | 117 0.9 10.5 8 1.9 7.4 280 | 1/2 cup=110
Potato salad | 71603010 | g | 168 1.5 15.8 11.1 1.5 1.3 179 | 1/2 cup=138
Falafel | 16138 | g | 333 13.3 31.8 17.8 ? ? 294 | 3 pieces=51; 1 piece=17
`;

export const SNACKS = `
*Potato chips | 71200100 | g | 532 6.4 53.8 34 3.1 0.3 527 | 1 oz=28; 1 small bag=28; 1 chip=2
Tortilla chips | 54401075 | g | 472 7.1 67.8 20.7 5.4 0.8 328 | 1 oz=28; 1 chip=3
Popcorn | 54403001 | g | 518 9.1 55 30.6 10.2 0.6 764 | 3 cups=33; 1 cup=11
Pretzels | 54408000 | g | 384 10 80.4 2.9 3.4 2.2 1120 | 1 oz=28
Trail mix | 42500000 | g | 454 10.9 51.1 26.8 6.4 36.5 134 | 1/4 cup=36
Granola bar | 53712100 | g | 471 10.1 64.4 19.8 5.3 28.6 294 | 1 bar=35
Protein bar | 53729000 | g | 386 22.4 55.2 9.9 4.7 29.3 320 | 1 bar=60
*Dark chocolate | 91705300 | g | 550 5.1 60 32.2 7.2 46.1 23 | 1 oz=28; 1 square=10
Milk chocolate | 19120 | g | 535 7.7 59.4 29.7 3.4 51.5 79 | 1 bar=44; 1 square=7
*Chocolate chip cookie | 53206000 | g | 492 5.1 65.4 24.7 2 32.9 311 | 1 cookie=30; 1 small=12
Brownie | 53204010 | g | 405 4.8 63.9 16.3 2.1 36.6 286 | 1 brownie=56
Donut | 53520000 | g | 426 5.5 49.5 22.9 1.8 23.5 378 | 1 donut=60
Chocolate cake | 18096 | g | 389 3.5 52.8 20.1 2.2 40 348 | 1 slice=115
Cake | 53100100 | g | 352 2.8 53.6 14.8 1 39.5 304 | 1 slice=175
Cupcake | 53100100 | g | 352 2.8 53.6 14.8 1 39.5 304 | 1 cupcake=90
Cheesecake | 53104500 | g | 399 5.3 34.8 26.5 0.5 26.6 277 | 1 slice=125
Apple pie | 53301000 | g | 296 2.7 37.6 15.3 1.8 15.9 217 | 1 slice=150
*Vanilla ice cream | 13110100 | g | 207 3.5 23.6 11 0.7 21.2 80 | 2/3 cup=90; 1 scoop=68
Chocolate ice cream | 13110110 | g | 216 3.8 28.2 11 1.2 25.4 76 | 2/3 cup=90; 1 scoop=68
Frozen yogurt | 11459990 | g | 127 3 21.6 3.6 0 19.9 63 | 2/3 cup=115
*Olive oil | 82104000 | g | 900 0 0 100 0 0 2 | 1 tbsp=13.5; 1 tsp=4.5
Vegetable oil | 82101000 | g | 900 0 0 100 0 0 0 | 1 tbsp=14; 1 tsp=4.5
Coconut oil | 82101500 | g | 895 0 0.8 99.1 0 0 0 | 1 tbsp=14; 1 tsp=4.5
*Sugar | 19335 | g | 387 0 100 0 0 99.8 1 | 1 tsp=4.2; 1 tbsp=12.5
Brown sugar | 91102010 | g | 380 0.1 98.1 0 0 97 28 | 1 tsp=4.6; 1 tbsp=14
*Honey | 91302010 | g | 304 0.3 82.4 0 0.2 82.1 4 | 1 tbsp=21; 1 tsp=7
Maple syrup | 19353 | g | 260 0 67 0.1 0 60.5 12 | 1 tbsp=20; 1/4 cup=80
Jelly | 91401000 | g | 266 0.2 70 0 1 51.2 30 | 1 tbsp=20; 1 tsp=7
Jam | 91402000 | g | 278 0.4 68.9 0.1 1.1 48.5 32 | 1 tbsp=20; 1 tsp=7
Ketchup | 74401010 | g | 109 1.1 27.1 0.3 0.3 21.5 928 | 1 tbsp=17; 1 packet=9
Mustard | 75506010 | g | 69 4.3 5.3 3.4 4.3 1.4 1100 | 1 tsp=5; 1 tbsp=15
Mayonnaise | 83107000 | g | 680 1 0.6 74.9 0 0.6 635 | 1 tbsp=14; 1 tsp=4.7
Ranch dressing | 4639 | g | 430 1.3 5.9 44.5 0 4.7 901 | 2 tbsp=30; 1 tbsp=15
Soy sauce | 41420300 | g | 53 8.1 4.9 0.6 0.8 0.4 5493 | 1 tbsp=16; 1 tsp=5.3
Barbecue sauce | 74406010 | g | 172 0.8 40.8 0.6 0.9 33.2 1027 | 2 tbsp=34; 1 tbsp=17
Marinara sauce | 74404010 | g | 51 1.4 8.1 1.5 1.8 5.5 419 | 1/2 cup=130
Pesto | 81302070 | g | 580 8.6 5.7 59.2 1 0.7 988 | 2 tbsp=32; 1 tbsp=16
Salsa | 74402150 | g | 34 1.4 6.7 0.2 1.8 3.8 656 | 2 tbsp=32
Guacamole | 63409010 | g | 155 2 8.5 14.2 6.5 0.7 344 | 2 tbsp=30; 1/2 cup=120
Salt | 2047 | g | 0 0 0 0 0 0 38758 | 1 pinch=0.4; 1 tsp=6
`;

export const DRINKS = `
*Water | 94000100 | ml | 0 0 0 0 0 0 4 | 1 glass=250; 1 bottle=500
*Coffee | 92101000 | ml | 1 0.1 0 0 0 0 2 | 1 cup=240; 1 mug=355
Espresso | 92101610 | ml | 9 0.1 1.7 0.2 0 0 14 | 1 shot=30; 1 double shot=60
Latte | 92101900 | ml | 44 2.9 4.5 1.7 0 4.2 36 | 1 medium=473; 1 small=355; 1 large=591; 1 cup=240
Flat white | 92101900 | ml | 44 2.9 4.5 1.7 0 4.2 36 | 1 cup=240; 1 small cup=160; 1 large=355
Cortado | 92161000 | ml | 28 1.8 2.8 1 0 2.5 24 | 1 glass=120
Coffee with milk | 92101850 | ml | 41 1.7 5.8 1.2 0 5 27 | 1 cup, half milk=240
Cappuccino | 92161000 | ml | 28 1.8 2.8 1 0 2.5 24 | 1 cup=240; 1 small=355; 1 medium=473
*Tea | 92302000 | ml | 1 0 0.3 0 0 0 3 | 1 cup=240; 1 mug=355
Green tea | 92303010 | ml | 1 0.2 0 0 0 0 1 | 1 cup=240; 1 mug=355
Chai latte; Tea with milk and sugar | 92306800 | ml | 52 1.6 9.1 1.1 0.1 8.8 20 | 1 medium=473; 1 small=355; 1 cup=240
Hot chocolate | 11512005 | ml | 74 1.9 14.3 1.1 0.2 12.4 68 | 1 cup=240; 1 mug=355
*Orange juice | 61210000 | ml | 48 0.8 10.5 0.4 0.3 8.4 2 | 1 cup=240; 1 small glass=180
Apple juice | 64104010 | ml | 49 0.1 11.7 0.3 0.2 10.4 5 | 1 cup=240; 1 juice box=200
Lemonade | 92510955 | ml | 47 0 12.4 0 0 12 6 | 1 cup=240; 1 can=355
Fruit smoothie | 11553100 | ml | 68 2.4 12.3 1.1 1.1 9.2 29 | 1 glass=355; 1 cup=240
Coconut water | 42403010 | ml | 18 0.2 4.2 0 0 3.9 26 | 1 cup=240
*Cola | 92410310 | ml | 43 0 10.7 0.3 0 10.2 3 | 1 can=355; 1 bottle=591; 1 cup=240
Diet cola | 92410320 | ml | 2 0.1 0.3 0 0 0 8 | 1 can=355; 1 bottle=591; 1 cup=240
*Beer | 93101000 | ml | 43 0.5 3.6 0 0 0 4 | 1 can or bottle=355; 1 pint=473
Light beer | 93102000 | ml | 29 0.2 1.6 0 0 0.1 4 | 1 can or bottle=355; 1 pint=473
Red wine; Merlot=14602; Cabernet sauvignon=14097; Pinot noir=14099; Chianti; Malbec; Shiraz=14100; Rioja | 93401010 | ml | 85 0.1 2.6 0 0 0.6 4 | 1 glass=150; 1 bottle=750
White wine; Chardonnay=14160; Sauvignon blanc=14134; Pinot grigio=14113; Riesling=14132 | 93401020 | ml | 82 0.1 2.6 0 0 1 5 | 1 glass=150; 1 bottle=750
Sports drink | 95321000 | ml | 27 0 6.6 0 0 5.4 40 | 1 bottle=591; 1 cup=240
Energy drink | 95311000 | ml | 44 0.5 10.5 0 0 10.5 40 | 1 can=250; 1 large can=473
Sparkling water | 92410210 | ml | 0 0 0 0 0 0 21 | 1 can=355; 1 glass=250
Iced coffee | 92102400 | ml | 1 0.1 0 0 0 0 2 | 1 medium=473; 1 cup=240
Vodka | 93505000 | ml | 217 0 0 0 0 0 1 | 1 shot=44
Whiskey | 93502000 | ml | 217 0 0 0 0 0 1 | 1 shot=44
`;
