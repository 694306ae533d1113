import { drawSlip } from "./papers.js";

/** Puts two photographed papers into `owner`'s inbox, for the server to read. */
export const addUnfiledPapers = async ({ run, day, upload }) => {
  const slips = {
    "IMG_4410.jpg": [
      "NORTHSIDE APPLIANCE",
      `Date ${day(-20)}`,
      "Midea dehumidifier  219.00",
      "Drain hose           12.50",
      "TOTAL               231.50",
      "2 year warranty",
    ],
    "IMG_4411.jpg": [
      "RIDGELINE PLUMBING",
      `Invoice date ${day(-40)}`,
      "Water heater repair  95.00",
      "Labor               120.00",
      "TOTAL               215.00",
    ],
  };
  for (const [name, lines] of Object.entries(slips)) {
    await run("addPaper", { mediaKey: await upload(name, await drawSlip(lines)) });
  }
};
