import { splitWords } from "../../equipment/catalog/nameTerms.js";

const MAX_WORDS = 4;

/** These end the name of a room, as in "Guest bedroom". */
const LAST_WORDS = new Set(
  splitWords(`room kitchen bedroom bathroom bath toilet wc ensuite basement cellar garage attic loft
    hall hallway entry entrance entryway foyer landing laundry utility office study studio den
    lounge pantry closet nursery playroom mudroom sunroom conservatory porch patio balcony garden
    yard backyard shed barn workshop upstairs downstairs outside outdoors exterior floor lab
    laboratory classroom lobby reception storeroom warehouse
    küche keller bad badezimmer wohnzimmer schlafzimmer kinderzimmer flur büro dachboden garten
    cuisine salon chambre cave grenier bureau jardin cocina baño dormitorio sótano garaje
    مطبخ حمام صالة صالون مجلس مرآب حديقة`),
);

/** These begin one, as in "Salle de bain". */
const FIRST_WORDS = new Set(splitWords("salle chambre sala cuarto dormitorio غرفة"));

export const isRoomName = (text) => {
  const words = splitWords(text).filter((word) => !/^\d/.test(word));
  return words.length <= MAX_WORDS && (LAST_WORDS.has(words.at(-1)) || FIRST_WORDS.has(words[0]));
};
