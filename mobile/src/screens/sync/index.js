import Outbox from "./Outbox";

export default { screens: { Outbox: { component: Outbox, path: "outbox" } } };
