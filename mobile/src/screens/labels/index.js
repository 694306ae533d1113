import AgeEstimate from "./AgeEstimate";
import LabelReader from "./LabelReader";
import WaitingReadings from "./WaitingReadings";

export default {
  slots: {
    background: [LabelReader],
    homeNotices: [WaitingReadings],
    itemCards: [WaitingReadings, AgeEstimate],
  },
};
