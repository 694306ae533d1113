/** Brands with the patterns of their models and serials: # is a digit and @ a letter. */
export const MAKERS = [
  ["Whirlpool", "W@@##00@W#", "C@#######"],
  ["GE", "G@@##0@S@#WW", "@@######@"],
  ["LG", "WM##00H@A", "#0#KW@@#@###"],
  ["Samsung", "RF2#@####SR/AA", "0@#@4B@@#00###@"],
  ["Bosch", "SH@M##@55N/0#", "#########00#######"],
  ["Miele", "G #### SCU", "1########"],
  ["Frigidaire", "FF@@####TS#", "4A########"],
  ["Rheem", "PROG#0-3#N RH6#", "Q#########"],
  ["A. O. Smith", "@@@-#0 #00", "####@######"],
  ["Bradford White", "RG2#0T6N", "@@########"],
  ["Carrier", "24@@@6##A00#", "####E#####"],
  ["Trane", "4TT@#0##@1000AA", "#####@@#@F"],
  ["Lennox", "ML1#XC1-0##-230", "####@#####"],
  ["Goodman", "GSX1#0##1@@", "##########"],
  ["Mitsubishi", "MUZ-@@##NA-U1", "##@#####"],
  ["Weil-McLain", "CGA-#-SPDN", "CP#######"],
  ["Kenmore", "110.########", "M@#######"],
];

export const CAPTIONS = [
  ["MODEL", "SERIAL"],
  ["MOD", "SER"],
  ["M/N", "S/N"],
  ["Model No.", "Serial No."],
  ["Model:", "Serial #:"],
  ["MODEL NUMBER", "SERIAL NUMBER"],
  ["MODEL/MODÈLE", "SERIAL/SÉRIE"],
  ["MODEL NO./N° DE MODÈLE", "SERIAL NO./N° DE SÉRIE"],
  ["Modelo / Model", "No. de Serie / Serial No."],
  ["MOD. NO.", "SER. NO."],
  ["E-Nr.", "S/N:"],
  ["MODEL", "NO."],
];

export const DECOYS = ["P/N W10######", "MFG NO #####@###", "BURNER MODEL @@-###", "TYPE ###-@@@"];

export const RATINGS = [
  "120V~60Hz 1#A",
  "VOLTS 208/230",
  "PH 1 HZ 60",
  "MIN CIRCUIT AMPS 1#.#",
  "MAX FUSE #0",
  "R-410A # LBS # OZ",
  "INPUT #0,000 BTU/HR",
  "RLA 1#.# LRA 7#",
  "MFG DATE 0#/201#",
  "ANSI Z21.10.1-201#",
  "CSA 4.1-201#",
  "TEST 300 PSI",
  "FCC ID: A3L@@@###",
  "LISTED #@## E######",
  "CAPACITY #0 US GAL",
  "HI 45# PSIG 31## kPa",
];

export const SMALL_PRINT = [
  "This model must be installed in accordance with local codes or NFPA 54.",
  "Give the model and serial number when calling 1-800-###-#### for service.",
  "Cet appareil doit être installé conformément aux codes locaux en vigueur.",
  "Covered by one or more of U.S. patents 5,###,### 6,###,### and 7,###,###.",
  "For use with vent kit model @@###@ only. Suitable for outdoor use.",
  "WARNING: Disconnect all power before servicing. Use copper conductors only.",
];

export const WARNINGS = [
  "Water over 125F can cause severe burns",
  "Do not store gasoline near this heater",
  "Wait five (5) minutes to clear out any gas",
  "Cost range of similar models",
];
