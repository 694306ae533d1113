import { useCallback, useEffect, useMemo, useState } from "react";
import { storage } from "../device/storage";
import { createShelf } from "../offline/shelf";

export const deviceShelf = createShelf(storage, "device");

/** A value that this device remembers: undefined while it loads, and null if never set. */
export const useStored = (name, { followOtherTabs = false } = {}) => {
  const [text, setText] = useState();
  useEffect(() => {
    const load = async () => setText(JSON.stringify((await deviceShelf.read([name]))[0]));
    load();
    return followOtherTabs ? deviceShelf.onChange(load) : undefined;
  }, [name, followOtherTabs]);

  const store = useCallback(
    (value) => {
      setText(JSON.stringify(value));
      return deviceShelf.write([[name, value]]);
    },
    [name],
  );
  // Held as text, so that reading an unchanged value again does not make a new object.
  return [useMemo(() => text && JSON.parse(text), [text]), store];
};
