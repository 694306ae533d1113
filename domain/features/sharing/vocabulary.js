// The words that tell what a number beside them is. Each list is a piece of a regular expression,
// with white space between its choices.

const anyOf = (list) => `(?:${list.raw[0].trim().split(/\s+/).join("|")})`;

/** Written before or after an amount. */
export const CURRENCY_SIGNS = anyOf`
  [a-z]{0,2}\p{Sc}
  usd euros? eur gbp cad aud nzd chf jpy cny rmb hkd sgd twd krw inr pkr bdt idr myr php thb vnd
  sek nok dkk pln czk huf uah mxn brl ars clp zar ngn kes ghs ils nis
  jod sar aed kwd qar bhd omr egp lbp iqd tnd dzd lyd syp yer
  jds? kd dhs? rs\.? rp\.? kr\.? fr\.?
  [درجل]\.\s?[\u0621-\u064a](?!\p{L})\.?
`;

/** Written only after an amount. Before a number, many of these mean something else. */
export const CURRENCY_NAMES = anyOf`
  \p{Sc}[a-z]{2,3} (?:us\s|canadian\s|australian\s)?dollars? dl[lr]s? bucks? cents? grand quid
  pounds?(?!s|\s(?:of|r-?\d|refrigerant|freon|salt))
  dinars? dirhams? riy?als? shekels? rupees? liras? lei yen yuan won baht ringgit rand naira
  pesos? reais francs? franken kron(?:er|or|a|e) zlotys? ro?ubles?
  try tl mad rub ron cop sr qr bd le zł kč руб\p{L}* грн 円 元 원
  دينار\p{L}* دنانير ريال\p{L}* درهم\p{L}* دراهم جنيه\p{L}* لير[ةه] ليرات دولار\p{L}* يورو
  شي[كق]ل قرش\p{L}* قروش فلس\p{L}*
`;

export const NUMBER_WORDS = anyOf`
  one two three four five six seven eight nine ten eleven twelve
  (?:thir|four|fif|six|seven|eigh|nine)teen (?:twen|thir|for|fif|six|seven|eigh|nine)ty
  hundred thousand million
  [بو]?(?:واحد|[اإ]ثن|ثلاث|[أا]ربع|خمس|ست|سبع|ثمان|تسع|عشر|مئ|مائ|مية|[أا]لف|[آا]لاف|مليون)\p{L}*
`;

export const BEFORE_AMOUNT = anyOf`
  costs? priced? paid pay spent charged? bill(?:ed)? quoted? estimate (?:sub)?total fee deposit
  refund(?:ed)? owed? labou?r (?:invoiced?|check|cheque)\sfor
  تكلف\p{L}* كلف\p{L}* سعر\p{L}* مبلغ ثمن\p{L}* دفع\p{L}* [أا]جر[ةه] [إا]جمالي مجموع بقيمة
`;

/** The amount may come a few words later, as in "paid the plumber 450". */
export const PAYING = anyOf`paid spent cost billed quoted دفع\p{L}* كلف\p{L}*`;

export const AFTER_AMOUNT = anyOf`
  (?:in\s)?(?:cash|total) (?:for\s|in\s)?labou?r (?:for|in)\sparts paid all[\s-]in
  (?:\+|plus|incl\.?|with)\s?(?:tax|vat) (?:/|per\s|an\s)(?:hr|hour|visit) نقد\p{L}* كاش(?!\p{L})
`;

export const BEFORE_PHONE = anyOf`
  call(?:ed)? tel(?:ephone)? phone ph mob(?:ile)? cell text fax whatsapp contact reach
  هاتف جوال موبايل تلي?فون واتس اتصل اتصال تواصل رقمه
`;

export const BEFORE_PART = anyOf`
  parts? p/?n model m/n serial s/?n sku upc ean mpn oem
  قطعة موديل طراز تسلسلي
`;

export const UNITS = anyOf`
  mm cm m inch(?:es)? ft feet foot ["”°%] wc
  l ml gal(?:lons?)? lit(?:er|re)s? gp[mhf] cfm kg g lbs? oz pounds? tons? psig? bar k?pa ppm
  m?v v[ad]c volts? amps? ma k?wh? watts? hp hz ohms? [uμm]fd? btuh? rpm seer
  h hrs? hours? min(?:ute)?s? days? weeks? months? years?
  (?:مم|سم|متر|لتر|كغم?|بوصة|[إا]نش|فولت|[أا]مبير|واط|بار|طن|ساعة)(?!\p{L})
`;

export const MONTHS = anyOf`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sept?(?:ember)?
  oct(?:ober)? nov(?:ember)? dec(?:ember)?
`;

export const MAIL_HOSTS = anyOf`gmail yahoo hotmail outlook icloud aol proton(?:mail)?`;
