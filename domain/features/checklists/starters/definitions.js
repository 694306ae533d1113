// The checklists that every firm can start from. Each key has its words in `en.js` and `ar.js`.
// A scale is `[unit, min, max]`. Its range is a typical one, which a firm adapts.

const check = (key) => ({ key, kind: "check" });
const photo = (key) => ({ key, kind: "photo" });
const reading = (key, metric, customary = metric) => ({ key, kind: "reading", metric, customary });

const WATER_PRESSURE = reading("waterPressure", ["bar", "2.8", "5.5"], ["psi", "40", "80"]);

export const STARTERS = {
  furnace: {
    types: ["furnace"],
    points: [
      ...["thermostat", "airFilter", "gasConnections", "burners"].map(check),
      ...["heatExchanger", "flue", "blower", "safetySwitches"].map(check),
      reading("temperatureRise", ["°C", "20", "36"], ["°F", "35", "65"]),
      reading("flameSignal", ["µA", "2", "10"]),
      reading("staticPressure", ["Pa", "0", "125"], ["inWC", "0", "0.5"]),
      reading("flueCarbonMonoxide", ["ppm", "0", "100"]),
      photo("burnerFlame"),
    ],
  },
  cooling: {
    types: ["central_air", "heat_pump", "mini_split", "air_conditioner"],
    points: [
      ...["thermostat", "airFilter", "indoorCoil", "condensateDrain"].map(check),
      ...["outdoorCoil", "refrigerantLines", "wiring"].map(check),
      reading("temperatureDrop", ["°C", "8", "12"], ["°F", "15", "22"]),
      reading("superheat", ["K", "4", "11"], ["°F", "8", "20"]),
      reading("subcooling", ["K", "4", "8"], ["°F", "8", "14"]),
      reading("compressorCurrent", ["A"]),
      reading("runCapacitor", ["µF"]),
      photo("outdoorUnit"),
    ],
  },
  boiler: {
    types: ["boiler"],
    points: [
      ...["waterConnections", "gasConnections", "burners", "heatExchanger"].map(check),
      ...["flue", "condensateDrain", "reliefValve", "expansionTank"].map(check),
      reading("coldPressure", ["bar", "1", "1.5"], ["psi", "12", "20"]),
      reading("flueCarbonMonoxide", ["ppm", "0", "200"]),
      reading("flueCarbonDioxide", ["%", "8", "10"]),
      photo("burnerFlame"),
    ],
  },
  waterHeater: {
    types: ["tank_heater", "tankless_heater", "solar_heater"],
    points: [
      ...["waterConnections", "shutOffValve", "reliefValve", "sediment", "anode"].map(check),
      check("flue"),
      reading("hotWaterTemperature", ["°C", "49", "60"], ["°F", "120", "140"]),
      WATER_PRESSURE,
      photo("installation"),
    ],
  },
  pump: {
    types: ["sump_pump", "well_pump", "water_pump"],
    points: [
      ...["pumpSwitch", "checkValve", "dischargePipe", "wiring"].map(check),
      reading("motorCurrent", ["A"]),
      photo("installation"),
    ],
  },
  panel: {
    types: ["electrical_panel"],
    points: [
      ...["panelCover", "breakers", "wiring", "grounding", "faultProtection"].map(check),
      reading("supplyVoltage", ["V"], ["V", "114", "126"]),
      reading("breakerTemperature", ["°C", null, "60"], ["°F", null, "140"]),
      photo("panelInterior"),
    ],
  },
};
