import { useNavigation } from "@react-navigation/native";
import { invoiceNumber, percentOf } from "@tendbook/domain/features/business/invoice.js";
import { describeMonths } from "@tendbook/domain/features/reports/templates/describeStatement.js";
import { useTranslation } from "react-i18next";
import { Card, Facts, Headline, Notice, SyncMark } from "../../../components/Common";
import { Screen, useDeleteAction, withRecord } from "../../../components/Page";
import { useRecords } from "../../../context/RecordsContext";
import { joinDetails, useFormat } from "../../../hooks/useFormat";
import { useReportWording } from "../../../hooks/useReportWording";
import { selectCustomerCount } from "../../../selectors/business";
import { useIsAdmin } from "../useFirm";
import Logo from "./Logo";
import TeamRow from "./TeamRow";
import TimeZoneRow from "./TimeZoneRow";

function Business({ row: business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const wording = useReportWording();
  const months = business.workWarrantyMonths;
  const isAdmin = useIsAdmin(business);
  const unused = useRecords(selectCustomerCount, business.scope) === 0;
  const remove = useDeleteAction("deleteBusiness", business.id, business.name);
  const edit = {
    icon: "pencil-outline",
    label: t("firm.edit"),
    onPress: () => navigation.navigate("BusinessEditor", { id: business.id }),
  };
  const { taxRate, taxes, paymentDays, nextInvoiceNumber } = business;
  const describeTax = ({ name = "", rate }) =>
    `${name} ${t("firm.percent", { percent: format.number(percentOf(rate)) })}`.trim();

  return (
    <Screen title={t("firm.profile")} actions={isAdmin ? [edit, unused && remove] : []}>
      <Headline
        leading={<Logo mediaKey={business.logoKey} />}
        title={business.name}
        subtitle={business.address}
      >
        <SyncMark id={business.id} />
      </Headline>
      {!isAdmin && <Notice icon="lock-outline" message={t("firm.adminsEdit")} />}
      <Facts
        facts={[
          { label: t("common.currency"), value: business.currency },
          {
            label: t("firm.taxRate"),
            value: joinDetails(...(taxes ?? [{ rate: taxRate }]).map(describeTax)),
          },
          { label: t("customer.phone"), value: business.phone, code: true },
          { label: t("common.email"), value: business.email, code: true },
          { label: t("firm.licenseNumber"), value: business.licenseNumber, code: true },
          { label: t("firm.taxNumber"), value: business.taxNumber, code: true },
          { label: t("billing.paymentDays"), value: paymentDays?.toString() },
          nextInvoiceNumber && {
            label: t("billing.nextNumber"),
            value: invoiceNumber(nextInvoiceNumber),
          },
          { label: t("firm.terms"), value: business.invoiceTerms },
          { label: t("jobWarranty.work"), value: months && describeMonths(months, wording.t) },
        ]}
      />
      <Card rows>
        <TeamRow business={business} />
        <TimeZoneRow business={business} />
      </Card>
    </Screen>
  );
}

export default withRecord("businesses", Business);
