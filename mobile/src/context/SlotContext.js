import { createContext, Suspense, useContext } from "react";

/** What the areas add to the screens that they share. `screens/index.js` lists the slots. */
export const SlotContext = createContext({});

const NOTHING = [];

export const useSlot = (name) => useContext(SlotContext)[name] ?? NOTHING;

/** Renders each component in a slot, with the other props, once the rows that it reads are loaded. */
export function Slot({ name, ...props }) {
  return useSlot(name).map((Part, index) => (
    <Suspense key={index}>
      <Part {...props} />
    </Suspense>
  ));
}
