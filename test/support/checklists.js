export const HEAT_EXCHANGER = { label: "Heat exchanger" };
export const TEMPERATURE_RISE = { label: "Temperature rise", unit: "°F" };
export const BURNERS = { label: "Burners" };

export const TUNE_UP = {
  name: "Tune-up",
  points: [
    { ...HEAT_EXCHANGER, kind: "check" },
    { ...TEMPERATURE_RISE, kind: "reading", min: "35", max: "65" },
    { ...BURNERS, kind: "photo" },
  ],
};
