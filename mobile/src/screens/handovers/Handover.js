import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Headline, Inline, Loading, Notice } from "../../components/Common";
import { Missing, Screen } from "../../components/Page";
import { useClient, useRow, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useFeedback } from "../../hooks/useFeedback";
import { useFetched } from "../../hooks/useFetched";
import { useFormat } from "../../hooks/useFormat";
import HandoverPreview from "./HandoverPreview";
import OfferMail from "./OfferMail";

function Contents({ handover: { id, extras } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, retry } = useFetched(`/handovers/${id}/preview`);
  if (data) return <HandoverPreview preview={data} extras={extras} />;
  if (!error) return <Loading />;
  const actions = [{ label: t("common.retry"), onPress: retry }];
  return <Notice tone="warning" message={format.error(error)} actions={actions} />;
}

function Answers({ id, isBuyer, sendAnswer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const { switchTo } = useWorkspace();
  const refusal = isBuyer ? "handover.decline" : "handover.withdraw";

  const accept = async () => {
    const home = await sendAnswer((api) => api.post(`/handovers/${id}/accept`));
    navigation.replace("Property", { id: home.id });
    toast(t("handover.accepted", { name: home.name }));
    await switchTo(home.id);
  };
  const end = async () => {
    const question = { title: t(`${refusal}Question`), action: t(refusal), danger: true };
    if (!(await confirm(question))) return;
    await sendAnswer((api) => api.delete(`/handovers/${id}`));
    navigation.goBack();
  };

  return (
    <Inline>
      <Button grow kind={isBuyer ? "tonal" : "danger"} label={t(refusal)} onPress={end} />
      {isBuyer && <Button grow label={t("handover.accept")} onPress={accept} />}
    </Inline>
  );
}

/** An open offer, for its buyer or an owner. */
function Offer({ handover, sendAnswer }) {
  const { t } = useTranslation();
  const { id, sellerName, buyerEmail: email } = handover;
  const isBuyer = email === useViewer().user.email;
  const note = isBuyer
    ? { title: t("handover.from", { sellerName }), message: t("handover.buyerHelp") }
    : { title: t("handover.offeredTo", { email }), message: t("handover.consequences") };
  return (
    <Screen title={t("handover.one")} footer={<Answers {...{ id, isBuyer, sendAnswer }} />}>
      <Headline
        icon={isBuyer ? "home-import-outline" : "home-export-outline"}
        title={handover.propertyName}
        subtitle={handover.address}
      />
      <Notice {...note} />
      <OfferMail handoverId={id} />
      <Contents handover={handover} />
    </Screen>
  );
}

export default function Handover({ route }) {
  const { t } = useTranslation();
  const client = useClient();
  const handover = useRow("handovers", route.params?.id);
  const [isAnswering, setIsAnswering] = useState(false);
  const sendAnswer = (request) => {
    setIsAnswering(true);
    return client.online(request).catch((error) => {
      setIsAnswering(false);
      throw error;
    });
  };

  if (handover?.status === "offered") return <Offer {...{ handover, sendAnswer }} />;
  // The closed offer can sync before the reply to the user's own answer arrives.
  if (!isAnswering) return <Missing />;
  return (
    <Screen title={t("handover.one")}>
      <Loading />
    </Screen>
  );
}
