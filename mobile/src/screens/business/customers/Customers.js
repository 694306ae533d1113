import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, SearchBox } from "../../../components/Common";
import { ListScreen, Split, useOpenRow } from "../../../components/Page";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useFirmScope } from "../useFirm";
import Customer from "./Customer";
import CustomerRow from "./CustomerRow";
import { useCustomers } from "./useCustomers";

const ICON = "account-group-outline";

export default function Customers({ navigation }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const [typed, setTyped] = useState("");
  const { open, openId } = useOpenRow("Customer");
  const { found, hasAny } = useCustomers(useFirmScope(), useDeferredValue(typed));
  const add = { label: t("customer.add"), onPress: () => navigation.navigate("CustomerEditor") };
  const importSheet = {
    label: t("sheets.customers.title"),
    onPress: () => navigation.navigate("CustomerImport", { id: workspace.id }),
  };
  const empty = hasAny
    ? { icon: "magnify", title: t("search.nothing"), message: t("firm.searchHelp") }
    : {
        icon: ICON,
        title: t("customer.empty"),
        message: t("customer.emptyHelp"),
        actions: [add, importSheet],
      };

  return (
    <Split
      detail={openId && <Customer id={openId} />}
      hint={hasAny && { icon: ICON, title: t("customer.choose") }}
    >
      <ListScreen
        title={t("tabs.Customers")}
        header={
          hasAny && <SearchBox label={t("customer.search")} value={typed} onChange={setTyped} />
        }
        rows={found}
        renderRow={(row) => (
          <CustomerRow row={row} selected={row.id === openId} onPress={() => open(row.id)} />
        )}
        empty={<EmptyState {...empty} />}
        fab={hasAny && add}
      />
    </Split>
  );
}
