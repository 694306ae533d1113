import { useTranslation } from "react-i18next";
import { Pill, SyncMark } from "../../../components/Common";
import { STATUS_LOOKS } from "./looks";

export default function StatusPills({ job: { id, status, invoiceNumber } }) {
  const { t } = useTranslation();
  return (
    <>
      <Pill {...STATUS_LOOKS[status]} label={t(`job.statuses.${status}`)} />
      {invoiceNumber && <Pill label={invoiceNumber} />}
      <SyncMark id={id} />
    </>
  );
}
