/** Words that say where or which one, and change no type, before or after it: "Fridge, garage". */
export const MODIFIER_WORDS = `the, my, our, and, new, old, main, primary, second, 2nd, 1st, first,
  spare, backup, small, big, large, mini, left, right, front, back, rear, side, north, south, east,
  west, upper, lower, upstairs, downstairs, indoor, outdoor, outside, exterior, no, unit, system,
  kitchen, bathroom, bath, bedroom, master, guest, ensuite, basement, cellar, garage, hall, hallway,
  laundry, utility, office, den, loft, pantry, nursery, porch, patio, garden, yard, backyard,
  workshop, rooftop, living room, dining room, family room, laundry room, utility room, powder room,
  guest room, boiler room, furnace room, tv room, pool house, first floor, second floor, 1st floor,
  2nd floor, ground floor, main floor, attic, crawl space, deck, pool, shed, driveway, roof,
  gas, natural gas, electric, propane, induction, wood, pellet, smart, portable, central, combo,
  built in, walk in, in ground, above ground, on demand, under sink, under counter, under cabinet,
  over the range, over range, side by side, all in one, french door, front load, top load,
  stainless, white, black, split, wifi, nest, ring, kids, half bath, mudroom, sunroom, series, pro,
  gal, gallon, litre, liter, ton, btu, kw, hp, inch,
  küche, keller, bad, cuisine, cocina, baño,
  مطبخ, حمام, صالة, صالون, مجلس, غرفة, نوم, معيشة, جلوس, ضيوف, أطفال, منزل, بيت, شقة, حديقة, مرآب,
  سطح, طابق, دور, علوي, سفلي, أرضي, أول, ثاني, رئيسي, رئيسية, كبير, كبيرة, صغير, صغيرة, جديد, جديدة,
  قديم, قديمة, خارجي, خارجية, غاز, كهرباء, كهربائي, كهربائية, أوتوماتيك, ذكي, ذكية, مركزي,
  سامسونج, إل جي, بوش, توشيبا, هيتاشي, شارب, جري, هاير, ميديا, أريستون, كاريير, باناسونيك`;

/** Modifiers only before a type: a "house foundation" is a foundation, a "well house" no well. */
export const LEADING_MODIFIER_WORDS = `house, home, whole, room, floor, water, cedar, composite,
  trex, wooden, concrete, stone, steel, cast iron, farmhouse, bar, vanity, saltwater, ceiling, wall,
  landscape, led, security, amp, circuit, sub, food, waste, shop, wet dry, dual fuel`;

/** Words after which the rest of a name only describes the thing: "Fridge with ice maker". */
export const CLAUSE_WORDS =
  "in, on, at, by, near, under, over, above, behind, next to, with, from, for, في, مع";

/** Words that make it something else, wherever they stand: a "toy oven" is no oven. */
export const EXCLUDING_WORDS = `of, de, du, pour, para, für, toy, play, doll, model, camp, camping,
  car, truck, rv, boat, motorcycle, aquarium, fish, pond, cat, dog, pet, baby, hair, hand, nail,
  boot, shoe, freeze, filament, rotary, egg, tea, dutch, fabric, parts, bottle, rubber, windshield,
  fire, panini, foreman, filter, remote, key, paint, manual, cover, kit`;
