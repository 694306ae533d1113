import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ItemRow, RowCard } from "../../../components/Cards";
import {
  Button,
  Card,
  Facts,
  Headline,
  Inline,
  Section,
  SyncMark,
  Text,
} from "../../../components/Common";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { selectSiteItems, selectSites } from "../../../selectors/business";
import { callPhone, composeEmail } from "../../../services/contactLinks";
import { useIsAdmin } from "../useFirm";
import CustomerJobs from "./CustomerJobs";
import SiteRow from "./SiteRow";

const MOST_ITEMS = 6;

/** With more sites than this, each is a row, and its equipment a tap further. */
const MOST_SITE_CARDS = 4;

function SiteCard({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useRecords(selectSiteItems, site.id);
  const more =
    items.length > MOST_ITEMS
      ? {
          label: t("common.seeAll"),
          onPress: () => navigation.navigate("PropertyItems", { id: site.id }),
        }
      : {
          label: t("item.add"),
          icon: "plus",
          onPress: () => navigation.navigate("ItemEditor", { propertyId: site.id }),
        };
  return (
    <Card rows>
      <SiteRow row={site} alone />
      {items.slice(0, MOST_ITEMS).map((item) => (
        <ItemRow
          key={item.id}
          row={item}
          subtitle={joinDetails(item.brand, item.room)}
          onPress={() => navigation.navigate("Item", { id: item.id })}
        />
      ))}
      <Button kind="plain" size="small" {...more} />
    </Card>
  );
}

function Sites({ customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sites = useRecords(selectSites, customerId);
  const add = {
    label: t("customer.addSite"),
    icon: "plus",
    onPress: () => navigation.navigate("PropertyEditor", { customerId }),
  };
  return (
    <Section title={t("customer.sites")} action={add}>
      {sites.length > MOST_SITE_CARDS ? (
        <RowCard rows={sites} Row={SiteRow} alone />
      ) : (
        sites.map((site) => <SiteCard key={site.id} site={site} />)
      )}
      {!sites.length && <Text tone="muted">{t("customer.noSites")}</Text>}
    </Section>
  );
}

const selectHasJobs = (view, customerId) => view.find("jobs", { customerId }).length > 0;

function Customer({ row: customer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, phone, email } = customer;
  const isAdmin = useIsAdmin(customer);
  const hasJobs = useRecords(selectHasJobs, id);
  const remove = useDeleteAction("deleteCustomer", id, name);
  const edit = {
    icon: "pencil-outline",
    label: t("customer.edit"),
    onPress: () => navigation.navigate("CustomerEditor", { id }),
  };

  return (
    <Screen title={t("customer.one")} actions={[edit, isAdmin && !hasJobs && remove]}>
      <Headline icon="account-outline" title={name}>
        <SyncMark id={id} />
      </Headline>
      <Inline>
        <Button
          grow
          size="small"
          icon="plus"
          label={t("job.add")}
          onPress={() => navigation.navigate("JobEditor", { customerId: id })}
        />
        {phone && (
          <Button
            grow
            kind="tonal"
            size="small"
            icon="phone-outline"
            label={t("customer.call")}
            onPress={() => callPhone(phone)}
          />
        )}
        {email && (
          <Button
            grow
            kind="tonal"
            size="small"
            icon="email-outline"
            label={t("customer.write")}
            onPress={() => composeEmail(email)}
          />
        )}
      </Inline>
      <Facts
        facts={[
          { label: t("customer.phone"), value: phone, code: true },
          { label: t("common.email"), value: email, code: true },
          { label: t("billing.address"), value: customer.billingAddress },
          { label: t("common.notes"), value: customer.notes },
        ]}
      />
      <Sites customerId={id} />
      <CustomerJobs customer={customer} />
    </Screen>
  );
}

export default withRecord("customers", Customer);
