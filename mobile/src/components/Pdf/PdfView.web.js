import { useEffect, useEffectEvent, useState } from "react";

/** Shows the PDF at the local `uri`. The other props are those of `PdfPages`. */
export default function PdfView({ uri, ...props }) {
  const [module, setModule] = useState(null);
  const reportError = useEffectEvent((error) => props.onLoad({ errorName: error.name }));
  // PDF.js is large, so it is loaded on first use.
  useEffect(() => {
    import("./PdfPages").then(setModule, (error) => reportError(error));
  }, []);
  return module && <module.default url={uri} {...props} />;
}
