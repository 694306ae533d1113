import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Notice } from "../../../components/Common";
import { useRecordForm } from "../../../components/Fields";
import DelayedReadingNotice from "../../../components/Labels/DelayedReadingNotice";
import { FormScreen, withRecord } from "../../../components/Page";
import { useClient } from "../../../context/RecordsContext";
import { Slot } from "../../../context/SlotContext";
import { openAppSettings } from "../../../device/appSettings";
import { pickPhoto } from "../../../device/pickers";
import { keepPhoto, readLater } from "../../../services/labelReadings";
import { BLANK_PLACEMENT, useNewItems, useUnitItems } from "../useNewItems";
import CameraSheet from "./CameraSheet";
import ScanCard from "./ScanCard";
import { createEditRequest, createItems, findTargetItem, needsReading } from "./scans";
import { useScanReader } from "./useScanReader";
import { BLANK_SCANS, useScans } from "./useScans";

const BLANK = { ...BLANK_PLACEMENT, ...BLANK_SCANS };

/** The camera's status is "closed", "requested", "open" or "denied". */
const useCameraStatus = (initialStatus) => {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [status, setStatus] = useState(initialStatus);
  useEffect(() => {
    if (status === "requested")
      requestPermission().then(({ granted }) => setStatus(granted ? "open" : "denied"));
  }, [status, requestPermission]);
  return [status, setStatus];
};

function DeniedNotice({ onChoosePhoto }) {
  const { t } = useTranslation();
  const actions = [
    { label: t("photos.choose"), onPress: onChoosePhoto },
    openAppSettings && { label: t("notifying.openSettings"), onPress: openAppSettings },
  ];
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={t("scan.denied")}
      message={t("walk.deniedHelp")}
      actions={actions.filter(Boolean)}
    />
  );
}

function ReadingStatus({ scanList, recordedItems }) {
  const { t } = useTranslation();
  const errorCode = useScanReader(scanList, recordedItems);
  if (errorCode) return <DelayedReadingNotice errorCode={errorCode} />;
  const isReading = scanList.scans.some(needsReading);
  return isReading && <Notice icon="text-recognition" message={t("scan.reading")} />;
}

function LabelWalk({ row: property }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("labelWalk", BLANK);
  const [cameraStatus, setCameraStatus] = useCameraStatus(form.restoredAt ? "closed" : "requested");
  const scanList = useScans(form);
  const { scans, addScan, getPhoto } = scanList;
  const recordedItems = useUnitItems(form, property);
  const newItems = createItems(t, scans, recordedItems);
  const { notice, createRequests, openNextStep } = useNewItems(form, property, newItems);

  const choosePhoto = async () => {
    const photo = await pickPhoto();
    if (photo) addScan({ photo });
  };

  const saveScans = async () => {
    const getItemId = (scan) => (findTargetItem(scan, recordedItems) ?? scan).id;
    const requests = createRequests();
    for (const scan of scans) {
      const item = findTargetItem(scan, recordedItems);
      if (item) requests.push(createEditRequest(scan, item));
      if (scan.photoKey) requests.push(keepPhoto(getItemId(scan), getPhoto(scan)));
    }
    await client.runAll(requests);
    for (const scan of scans.filter(needsReading))
      await readLater(client, getItemId(scan), getPhoto(scan));
  };

  const saveProps = scans.length
    ? {
        saveLabel: t("walk.confirm", { count: scans.length }),
        onSave: saveScans,
        onSaved: openNextStep,
      }
    : { saveLabel: t("setup.skip"), onSave: () => {} };

  return (
    <FormScreen form={form} title={t("walk.shortTitle")} {...saveProps}>
      <Slot name="itemFields" property={property} />
      {scans.length === 0 && (
        <EmptyState icon="camera-burst" title={t("walk.empty")} message={t("walk.emptyHelp")} />
      )}
      <Button
        kind="tonal"
        icon="barcode-scan"
        label={t("walk.openCamera")}
        onPress={() => setCameraStatus("requested")}
      />
      {cameraStatus === "denied" && <DeniedNotice onChoosePhoto={choosePhoto} />}
      <ReadingStatus scanList={scanList} recordedItems={recordedItems} />
      {cameraStatus === "open" ? (
        <CameraSheet
          scanList={scanList}
          recordedItems={recordedItems}
          onChoosePhoto={choosePhoto}
          onClose={() => setCameraStatus("closed")}
        />
      ) : (
        scans.map(({ id }, index) => (
          <ScanCard key={id} {...{ index, scanList, recordedItems, newItems }} />
        ))
      )}
      {notice}
    </FormScreen>
  );
}

export default withRecord("properties", LabelWalk, { capability: "edit" });
