const list = (names) => names.split(/,\s+/);

/** Names that mean the brand wherever they stand on a plate. */
export const DISTINCT_BRANDS = list(`A. O. Smith, AEG, Airtemp, Amana, American Standard,
  Ameristar, Aprilaire, Arcoaire, Ariston, Armstrong Air, Asko, Bauknecht, Baxi, Beko, Bertazzoni,
  Blomberg, BlueStar, Bosch, Bradford White, Broan, Bryant, Buderus, Burnham, Chamberlain,
  ClimateMaster, Coleman, Comfortmaker, Crosley, Culligan, Dacor, Daewoo, Daikin, Danby, De'Longhi,
  Ducane, Dunkirk, Dyson, EcoSmart, EcoWater, Eemax, Electrolux, Fisher & Paykel, Friedrich,
  Frigidaire, Fujitsu, Gaggenau, Galanz, Generac, Goodman, Gorenje, Gree, Grohe, Grundfos, Haier,
  Hansgrohe, Hayward, Heil, Hisense, Hitachi, Honeywell, Hoover, Hotpoint, HTP, IKEA, Indesit,
  Insignia, InSinkErator, JennAir, KeepRite, Kelvinator, Kenmore, Kidde, Kinetico, KitchenAid,
  Kohler, Laars, Lennox, LG, Liebherr, LiftMaster, Lochinvar, Luxaire, Mabe, Magic Chef, Maytag,
  Midea, Miele, Mitsubishi, Moen, Monogram, MrCool, Navien, Neff, Nordyne, Noritz, NuTone,
  Panasonic, Pentair, Raypak, Reznor, Rheem, Rinnai, Ruud, Samsung, Sanyo, Senville, Siemens,
  Slant/Fin, Smeg, Speed Queen, Stiebel Eltron, Sub-Zero, Takagi, Tappan, Tempstar, Thermador,
  Toshiba, Trane, Triangle Tube, Vaillant, Viessmann, WaterFurnace, Weil-McLain, Westinghouse,
  Whirlpool, Zanussi, Zoeller`);

/** Names that are also words or places, and mean the brand only alone or in a company's name. */
export const EVERYDAY_BRANDS = list(`American, Bard, Bock, Café, Candy, Carrier, Delta,
  First Alert, GE, Genie, Giant, Gibson, Napoleon, Payne, Peerless, Reliance, Richmond, Roper, Sharp,
  State, Toto, Viking, Wolf, Worcester, York, Zephyr`);

/** What plates say where the brand itself is only a logo. */
export const MAKERS_MARKS = {
  "General Electric": "GE",
  "GE Appliances": "GE",
  "Appliance Park": "GE",
  "Louisville KY 40225": "GE",
  "Benton Harbor": "Whirlpool",
  "LG Electronics": "LG",
  "Carrier Corporation": "Carrier",
  "State Industries": "State",
  "York International": "York",
  BSH: "Bosch",
};
