import { LABELLED_TYPES_BY_ROOM } from "@tendbook/domain/features/setup/roomTypes.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { Button, Chips, Sheet, Text } from "../../../components/Common";
import { useField } from "../../../components/Fields";
import Viewfinder from "../../../components/Labels/Viewfinder";
import { useFormat } from "../../../hooks/useFormat";
import { getRoomKey, roomsOf } from "../../../selectors/equipment";
import { listLikelyTargets } from "./targetOptions";

function RoomChips({ recordedItems }) {
  const { t } = useTranslation();
  const { value, change } = useField("currentRoom");
  const usualRooms = Object.keys(LABELLED_TYPES_BY_ROOM).map((key) => t(`rooms.${key}`));
  const spellings = groupBy([...usualRooms, ...roomsOf(recordedItems)], getRoomKey);
  const options = [...spellings.values()].map(([room]) => ({ value: room, label: room }));
  return <Chips scroll label={t("item.room")} options={options} value={value} onChange={change} />;
}

/** The camera, which stays open from label to label and asks what the last one was on. */
export default function CameraSheet({ scanList, recordedItems, onChoosePhoto, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { scans, addScan, updateScan } = scanList;
  const scan = scans.at(-1);
  const number = format.number(scans.length);
  const question = t("walk.targetOf", { number });
  return (
    <Sheet title={scan ? t("walk.scanned", { number }) : t("item.scan")} onClose={onClose}>
      <RoomChips recordedItems={recordedItems} />
      <Viewfinder onCapture={addScan} onChoosePhoto={onChoosePhoto}>
        {scan && (
          <>
            <Text variant="label" aria-live="polite">
              {question}
            </Text>
            <Chips
              key={scan.id}
              scroll
              label={question}
              options={listLikelyTargets(t, { scan, scans, recordedItems })}
              value={scan.target}
              onChange={(target) => updateScan(scan.id, { target })}
            />
          </>
        )}
      </Viewfinder>
      {scan && <Button kind="tonal" label={t("walk.review")} onPress={onClose} />}
    </Sheet>
  );
}
