const FILTER_WORD = /^(?:filters?|(?:ال)?(?:فلتر|فلاتر|مرشح))$/;

const ROUTINE_WORDS = new Set(
  `change changed replace replaced replacement swap swapped clean cleaned cleaning washed rinsed
  installed new put in out a an the both all and with on of routine monthly merv x
  air water furnace ac c hvac hepa fridge refrigerator dishwasher dryer lint hood return
  تغيير غيرت تبديل استبدال استبدلت تنظيف نظفت تم جديد الهواء الماء المياه المكيف`.split(/\s+/),
);

/**
 * Returns true if `summary` describes a filter change and nothing else. Any other word, as in
 * "Replaced filter drier", makes it false. Digits, such as a filter size, are ignored.
 */
export const isFilterChange = (summary) => {
  const words =
    summary
      .toLowerCase()
      .replace(/\p{M}/gu, "")
      .match(/\p{L}+/gu) ?? [];
  const otherWords = words.filter((word) => !FILTER_WORD.test(word));
  return otherWords.length < words.length && otherWords.every((word) => ROUTINE_WORDS.has(word));
};
