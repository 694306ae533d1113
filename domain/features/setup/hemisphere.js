const SOUTHERN_REGIONS = ["Antarctica", "Argentina", "Australia", "Brazil", "Chile", "NZ"];

/** The cities with a negative latitude in the IANA database's zone.tab, and their older aliases. */
const SOUTHERN_CITIES = `Blantyre Brazzaville Bujumbura Dar_es_Salaam Gaborone Harare Johannesburg
  Kigali Kinshasa Luanda Lubumbashi Lusaka Maputo Maseru Mbabane Nairobi Windhoek
  Araguaina Asuncion Bahia Belem Buenos_Aires Campo_Grande Catamarca Cordoba Coyhaique Cuiaba
  Eirunepe Fortaleza Guayaquil Jujuy La_Paz Lima Maceio Manaus Mendoza Montevideo Noronha
  Porto_Velho Punta_Arenas Recife Rio_Branco Santarem Santiago Sao_Paulo
  Dili Jakarta Jayapura Makassar Pontianak South_Georgia St_Helena Stanley
  Antananarivo Chagos Christmas Cocos Comoro Kerguelen Mahe Mauritius Mayotte Reunion
  Apia Auckland Bougainville Chatham Easter Efate Enderbury Fakaofo Fiji Funafuti Galapagos Gambier
  Guadalcanal Kanton Marquesas Nauru Niue Norfolk Noumea Pago_Pago Pitcairn Port_Moresby Rarotonga
  Tahiti Tongatapu Wallis`.split(/\s+/);

const SOUTHERN_NAMES = new Set([...SOUTHERN_REGIONS, ...SOUTHERN_CITIES]);

export const isSouthernTimeZone = (timeZone = "UTC") =>
  timeZone.split("/").some((name) => SOUTHERN_NAMES.has(name));
