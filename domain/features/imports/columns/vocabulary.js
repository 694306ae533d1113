/**
 * The words of column titles, by the concept that they stand for, in English, German, French,
 * Spanish and Arabic. Case, accents, plurals in -s and compounds need no entry of their own. Two
 * words that mean something else together are written as one, as in "inservice".
 */
export const WORDS_BY_CONCEPT = {
  item: `item product equipment equip appliance device asset machine tool article thing what system
    fixture hardware instrument vehicle object commodity goods gear belonging possession eq eqp eqpt
    machinery apparatus computer host car truck bus aircraft vessel
    furniture trailer gerät geräte artikel gegenstand anlage maschine fahrzeug werkzeug appareil
    équipement objet produit matériel véhicule outil equipo aparato artículo producto activo bien
    vehículo herramienta elemento جهاز عنصر معدات معدة صنف أصل منتج`,
  component: "component assembly subsystem",
  record:
    "record entry log inventory inv event ticket case incident report request history wo inventar",
  name: "name bezeichnung désignation nom nombre denominación اسم",
  title: "title titel titre título",
  description: `description desc shortdescription briefdescription shorttext narrative summary particulars
    beschreibung libellé descripción وصف بيان`,
  notes: `note comment remark detail memo observation notiz notizen bemerkung bemerkungen remarque
    anmerkung anmerkungen commentaire nota observaciones comentario detalle ملاحظات`,
  category: "category cat class classification kategorie catégorie categoría فئة",
  type: "type kind subtype subcategory typ art tipo نوع",
  brand: `brand manufacturer make maker mfr mfg manuf oem marke hersteller marque fabricant marca
    fabricante ماركة علامةتجارية شركةمصنعة`,
  model: "model modell modèle modelo طراز موديل",
  serial: "serial ser sn sno vin imei chassis chasis serien série تسلسلي",
  number: "number no nr num nummer numéro رقم",
  id: "id identifier identification uuid code ref reference tag barcode sku código رمز",
  plate: "plate reg rego registration licenseplate licenceplate kennzeichen immatriculation",
  label: "label",
  import: "import",
  room: "room storageroom raum zimmer pièce habitación غرفة",
  place: `location loc located place area where storagelocation storageplace storagearea standort
    lagerort aufstellort emplacement localisation lieu localización ubicación lugar موقع مكان`,
  building: `building bldg floor zone lab laboratory facility warehouse depot branch campus plant
    station ward gebäude bâtiment edificio مبنى`,
  folder: "folder",
  unit: "unit وحدة",
  apartment: "apartment extendedaddress apt flat suite wohnung logement vivienda شقة",

  date: "date dt when time datum fecha تاريخ",
  year: "year yr jahr jahre an année año سنة",
  month: "month mo monat monate mois mes meses شهر",
  day: "day tage jour día",
  purchase: `purchase purchased purch bought buy acquired acquisition acq acquis capitalized capitalization procured
    procurement kauf gekauft anschaffung achat
    acheté compra adquisición شراء`,
  order: "order ordered invoice receipt received bestell commande facture factura",
  delivery: "delivery delivered liefer livraison entrega envío",
  created: "created timestamp logged recorded reported opened raised scheduled planned",
  install: `install installed installation inservice commissioned commissioning einbau
    inbetriebnahme instalación تركيب`,
  manufacture: "manufacture manufactured made built bau herstellung fabrication fabricación صنع",
  retire: "sold archived retired disposed disposal decommissioned verkauft vendu vendido",
  deleted: "deleted",
  status: "status lifecycle availability estatus statut حالة",
  condition: "condition zustand",
  precision: "precision",

  price: "price preis prix precio سعر",
  cost: "cost kosten coût coste costo تكلفة",
  value: "value val worth wert valeur valor قيمة",
  amount: "amount amountdue amt howmuch betrag montant importe مبلغ",
  rate: "rate fee charge tarif tarifa",
  paid: "paid payment paymentdue spent expense original initial actual final bezahlt payé pagado",
  sale: "sale selling sell retail list verkauf vente venta",
  estimate: "estimate estimated est approx approximate estimé estimée estimado",
  current: "current available replacement market book",
  total: "total totaldue grand overall extended gesamt إجمالي",
  each: "each ea per einzel unitaire unitario",
  quantity:
    "quantity qty stock onhand anzahl menge stück bestand quantité qté cantidad cant كمية عدد",
  count: "count units pcs",
  currency: "currency währung devise moneda عملة",
  tax: "tax taxable taxed",
  vendor: `vendor supplier retailer store seller shop merchant dealer händler lieferant vendeur
    magasin fournisseur proveedor tienda بائع متجر مورد`,

  warranty: "warranty warranties guarantee garantie garantía ضمان",
  end: `end ending expire expiration expiry exp until till upto thru through bis ende ablauf fin
    vencimiento نهاية انتهاء`,
  start: "start started begin beginn début inicio بداية",
  length: "length period term duration dauer durée duración مدة",
  lifetime: "lifetime",
  provider: `provider technician tech repairer installer servicer plumber electrician contractor mechanic engineer inspector servicecenter
    servicecentre who geber handwerker techniker prestataire technicien técnico فني جهةضامنة`,
  assigned: "assigned",
  team: "team crew staff employee worker personnel responsible assignee workshop garage werkstatt responsable taller",

  service: `service serviced servicing maintenance maint pm maintained repair repaired visit
    tuneup wartung reparatur instandhaltung entretien réparation intervention servicio mantenimiento
    mtto reparación intervención صيانة خدمة`,
  inspection: "inspection inspected calibration calibrated checked",
  task: `task action resolution solution remedy fix operation procedure activity job tätigkeit
    leistung maßnahme arbeiten travaux tâche tarea actividad acción solución`,
  done: `done completed completion performed taken resolved closed finished applied corrective
    erledigt effectué réalisé realizado`,
  issue:
    "issue problem fault failure complaint defect symptom damage breakdown störung fehler panne problème falla avería",
  cause: "cause rootcause diagnosis ursache causa diagnóstico",
  finding: "finding reason grund motif motivo",
  part: "part material spare",
  labour: "labor labour",

  customer: "customer cust client party kunde kunden cliente عميل",
  account: "account owner homeowner",
  contact: "contact contactperson kontakt ansprechpartner contacto",
  full: "full display formatted complete complet completo كامل",
  first: "first given forename vorname prénom أول",
  middle: "middle",
  last: "last latest letzte dernier dernière último آخر",
  surname: "surname family nachname famille apellido عائلة",
  company: `company business organization organisation org firm firma firmen société entreprise
    raisonsociale empresa razónsocial unternehmen شركة`,
  email: "email mail courriel correo correoelectrónico بريدإلكتروني",
  phone: "phone ph telephone tel telefon teléfono هاتف",
  mobile: "mobile mob cell cellular whatsapp mobil handy portable móvil celular جوال",
  address: "address addr adresse anschrift dirección domicilio عنوان",
  street: "street road pobox straße hausnummer rue calle شارع",
  line: "line",
  city: `city town village suburb locality district neighborhood neighbourhood municipality ort
    stadt ville ciudad مدينة`,
  state: "state état estado",
  region: "region province prov county bundesland provincia منطقة",
  postcode: "postcode zip postal pincode eircode plz postleitzahl cp بريدي",
  country: "country land pays país دولة",
  site: "site property jobsite shipping ship physical",
  billing: "billing bill mailing rechnung facturation",
  home: "home house privat",
  work: "work office arbeit trabajo عمل",
  main: "main primary default standard",
  other: "other alt alternate alternative secondary additional",

  from: "from",
  to: "to",
  by: "by durch par por",
  /** No field takes a title with one of these, whatever its other words are. */
  unrelated: `next due needed recommended updated modified birth birthday age gender fax pager user
    manager emergency spouse assistant ip mac os version web website url link image photo
    contract series tags labels fuel mileage odometer hour hrs minute downtime interval frequency
    priority severity criticality color colour size weight insured center centre rental rent hourly
    daily weekly monthly annual depreciation salvage residual min minimum max maximum reorder
    width height depth dimension latitude longitude lat lng lon rating score confidence risk skill
    experience`,
};

/** Words that change no meaning. */
export const STOP_WORDS = `the of on at in is was and or a s if any known optional required found
  placed put stored info information am der des und de d du la le l del el y da do di van dan`;
