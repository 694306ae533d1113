import { useWatch } from "react-hook-form";
import { createScan } from "./scans";

/** `photos` is a field of its own, since a draft keeps only the files at that depth. */
export const BLANK_SCANS = { currentRoom: "", scans: [], photos: [] };

/** Reads and edits the scans of a `form` with `BLANK_SCANS`. Each change reaches its draft. */
export const useScans = ({ control, getValues, setValue }) => {
  const [scans, photos] = useWatch({ control, name: ["scans", "photos"] });
  const updateList = (name, update) =>
    setValue(name, update(getValues(name)), { shouldDirty: true });

  const addScan = (capture) => {
    // The shutter and a barcode can report the same photo.
    if (getValues("photos").some(({ key }) => key === capture.photo?.key)) return;
    if (capture.photo) updateList("photos", (list) => [...list, capture.photo]);
    updateList("scans", (list) => [...list, createScan(capture, getValues("currentRoom"))]);
  };
  const updateScan = (id, changes) =>
    updateList("scans", (list) =>
      list.map((scan) => (scan.id === id ? { ...scan, ...changes } : scan)),
    );
  const removeScan = ({ id, photoKey }) => {
    updateList("scans", (list) => list.filter((scan) => scan.id !== id));
    updateList("photos", (list) => list.filter(({ key }) => key !== photoKey));
  };
  const getPhoto = ({ photoKey }) => photos.find(({ key }) => key === photoKey);

  return { scans, addScan, updateScan, removeScan, getPhoto };
};
