/** Part of the report's wording, under `checklist`. The app words readings with it too. */
export const CHECKLIST_WORDING = {
  en: {
    pass: "Pass",
    fail: "Fail",
    between: "Normal: {{min}} to {{max}}",
    atLeast: "Normal: {{min}} or more",
    atMost: "Normal: up to {{max}}",
    recommendations: "Recommendations",
    needsAttention: "Needs attention",
    low: "Below the normal range",
    high: "Above the normal range",
  },
  ar: {
    pass: "سليم",
    fail: "معيب",
    between: "الطبيعي: من {{min}} إلى {{max}}",
    atLeast: "الطبيعي: {{min}} فأكثر",
    atMost: "الطبيعي: حتى {{max}}",
    recommendations: "التوصيات",
    needsAttention: "يحتاج إلى معالجة",
    low: "أقل من المدى الطبيعي",
    high: "أعلى من المدى الطبيعي",
  },
};
