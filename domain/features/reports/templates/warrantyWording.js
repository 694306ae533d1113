/** Part of the report's wording, under `givenWarranty`. */
export const WARRANTY_WORDING = {
  en: {
    title: "Warranty from this job",
    work: "The work",
    term: "{{length}}, until {{date}}",
    statement: "Warranty: {{length}}",
    months_one: "{{count}} month",
    months_other: "{{count}} months",
    years_one: "{{count}} year",
    years_other: "{{count}} years",
  },
  ar: {
    title: "الضمان المقدَّم مع هذا العمل",
    work: "العمل المنجز",
    term: "{{length}}، حتى {{date}}",
    statement: "الضمان: {{length}}",
    months_one: "شهر واحد",
    months_two: "شهران",
    months_few: "{{count}} أشهر",
    months_many: "{{count}} شهرًا",
    months_other: "{{count}} شهر",
    years_one: "سنة واحدة",
    years_two: "سنتان",
    years_few: "{{count}} سنوات",
    years_many: "{{count}} سنة",
    years_other: "{{count}} سنة",
  },
};
