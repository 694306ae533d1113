import { createContext, useState } from "react";
import KeyboardScrollView from "./KeyboardScrollView";

/** The enclosing ScrollArea's element: null until it is mounted, and undefined outside one. */
export const ScrollElementContext = createContext(undefined);

/** Scrolls any content, which may hold VirtualRows at any depth. */
export default function ScrollArea({ contentStyle, children, ...props }) {
  const [element, setElement] = useState(null);
  return (
    <KeyboardScrollView
      ref={setElement}
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      contentContainerStyle={contentStyle}
      {...props}
    >
      <ScrollElementContext value={element}>{children}</ScrollElementContext>
    </KeyboardScrollView>
  );
}
