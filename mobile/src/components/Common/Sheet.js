import { OverlayHost } from "./Overlays";
import SheetModal from "./SheetModal";

/**
 * A modal dialog, visible while it is mounted. `footer` stays in view while `children` scroll.
 * Toasts and confirmations appear above it.
 */
export default function Sheet(props) {
  return <SheetModal {...props} overlay={<OverlayHost />} />;
}
