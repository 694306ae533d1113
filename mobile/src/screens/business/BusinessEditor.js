import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import { CurrencyField, localCurrency, TextField, useRecordForm } from "../../components/Fields";
import { FormScreen } from "../../components/Page";
import { useClient } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";

export default function BusinessEditor() {
  const { t } = useTranslation();
  const client = useClient();
  const { switchTo } = useWorkspace();
  const form = useRecordForm({ name: "", currency: localCurrency() });
  const save = async (values) => switchTo((await client.run("addBusiness", values)).id);
  return (
    <FormScreen form={form} title={t("home.createBusiness")} onSave={save}>
      <Card>
        <TextField name="name" label={t("start.names.business")} autoFocus />
        <CurrencyField />
      </Card>
    </FormScreen>
  );
}
