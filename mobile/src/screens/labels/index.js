import AgeEstimate from "./AgeEstimate";
import LabelReader from "./LabelReader";
import Scanner from "./Scanner";
import WaitingReadings from "./WaitingReadings";

export default {
  screens: { Scanner: { component: Scanner, path: "scan" } },
  slots: {
    background: [LabelReader],
    homeNotices: [WaitingReadings],
    itemCards: [WaitingReadings, AgeEstimate],
  },
};
