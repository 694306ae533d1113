import { toCompactKey } from "./normalize.js";

// A change to STOP_WORDS or NEGATIONS changes the keys of a text, so it needs a new INDEX_VERSION.

const toSet = (text) => new Set(text.trim().split(/\s+/).map(toCompactKey));

/** Not indexed, and left out of a query that has other words. */
export const STOP_WORDS = toSet(`
  a an the this that these those it its i my me we our you your there and or but if so of to in at
  by for from with as is are am was were be been being do does did has have had will would can could
  should how what whats when where wheres why which who get gets getting got any some very just please
  و في من علي الي عن مع او ان هل ما ماذا كيف لماذا اين متي هذا هذه
`);

export const NEGATIONS = toSet(`
  not no cannot cant wont doesnt dont didnt isnt arent wasnt hasnt wouldnt couldnt unable fails
  لا لم لن ليس عدم
`);

/** Words that say what the user wants to know. "Filter size" must find a filter's "16x25x1". */
export const OPTIONAL_WORDS = toSet(`
  size number model serial phone error code problem mean means meaning says showing shows keeps still
  too much many often need making makes on off up out all again always
  come comes coming go goes put take takes use around enough way other feel feels bad after
  مقاس رقم طراز رمز خطا مشكله معني
`);

/** A query with one of these words describes a fault. */
export const SYMPTOMS = toSet(`
  error fault problem broken dead leak drip puddle noise noisy loud rattle bang knock hum buzz squeak
  smell smelly stink smoke spark stuck jammed blocked clogged flashing blinking beeping shaking
  vibrating wobbling jumping rust rusty stain spots dirty slow slowly weak uneven unevenly keeps still too
  خطا عطل مشكله تسرب تسريب ضوضاء رائحه
`);

/**
 * Each line holds words that owners and manuals use for the same thing. They also find the words
 * after a ">", which do not find them. Two words that belong together are written as one.
 */
export const SYNONYMS = `
  noise noisy loud sound
  rattle bang knock thump hum buzz squeak > noise noisy sound
  vibrate vibration shake wobble jump > unbalanced balance
  leak leakage drip puddle
  drain drainage > empty discharge
  standingwater > drain remain
  smell smelly odor odour stink
  blocked blockage clogged obstructed
  stuck jammed > locked
  beep beeper buzzer alarm chime > sound
  mute silence quiet > beep beeper buzzer sound volume
  flash blink
  error fault
  start turnon switchon poweron dead > work operate
  work operate function
  turnoff switchoff disable deactivate cancel
  replace change swap
  set adjust > change
  raise lower > adjust height
  remove detach takeout takeoff > removal
  install installation > fit
  bulb lamp light
  clock > time
  wet damp > dry
  hot heat warm
  cold cool lukewarm
  condensation moisture steam droplets
  frost ice
  defrost thaw
  winter > freezing frost
  descale decalcify limescale > scale
  mold mould mildew
  rust rusty corrosion
  dirty soiled > clean residue
  spots stains streaks film residue
  detergent soap
  tablet pod > detergent
  suds foam bubbles froth
  lint fluff
  clothes laundry garments
  plates > dishes
  rack basket shelf shelves
  inside interior
  outside exterior
  top upper
  bottom lower
  wide > width dimensions
  tall high > height
  deep > depth dimensions
  watts wattage > w power
  howmuch > amount maximum
  howlong > time duration min minutes
  gap clearance space distance
  warranty guarantee
  vacation holiday
  program programme cycle
  display screen
  icon symbol indicator
  tv television
  fridge refrigerator
  tap faucet
  color colour
  تسرب تسريب يسرب يتسرب
  صرف تصريف يصرف تصرف
  ضوضاء ضجيج صوت اصوات
  رائحه روائح
  يعمل تعمل يشتغل تشتغل
  تبريد يبرد تبرد
  تسخين يسخن تسخن
  تنظيف نظف انظف
  تغيير استبدال تبديل
  فلتر مرشح
  مصباح لمبه
  خطا عطل
`
  .trim()
  .split("\n")
  .map((line) => line.split(">").map(toSet))
  .map(([words, alsoFinds = []]) => ({ words, alsoFinds }));
