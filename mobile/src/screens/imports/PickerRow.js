import { useState } from "react";
import { PickerSheet, Row } from "../../components/Common";

/** A Row that opens a PickerSheet with the props in `picker`. */
export default function PickerRow({ picker, ...row }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {open && <PickerSheet {...picker} onClose={() => setOpen(false)} />}
    </>
  );
}
