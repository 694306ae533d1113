import Trash from "./Trash";

export default { screens: { Trash: { component: Trash, path: "trash" } } };
