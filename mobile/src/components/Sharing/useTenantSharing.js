import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "../../context/RecordsContext";
import { isPending, isPlainItemText, selectDisclosures } from "../../selectors/sharing";
import { Button, Sheet } from "../Common";
import DisclosureSection from "./DisclosureSection";
import { useDraftChoices } from "./useChoices";

const SHARE = { recipient: "tenant" };

const selectUndecided = (view, item) =>
  selectDisclosures(view, { items: [{ ...item, sharedWithTenant: true }] }, SHARE).filter(
    isPending,
  );

/**
 * Returns `setShared(items, shared, onSaved)`, and the `sheet` that it opens first if the items
 * have text that is not on the screen already.
 */
export const useTenantSharing = () => {
  const { t } = useTranslation();
  const client = useClient();
  const choices = useDraftChoices();
  const [review, setReview] = useState(null);

  const save = async ({ items, disclosuresByItem, shared, onSaved }) => {
    await client.runAll(
      items.map(({ id }, index) => ({
        name: "editItem",
        input: {
          id,
          sharedWithTenant: shared,
          disclosures: choices.listDecisions(disclosuresByItem[index], { withRecipient: true }),
        },
        seen: { sharedWithTenant: !shared },
      })),
    );
    choices.removeDraft();
    setReview(null);
    onSaved?.();
  };

  const setShared = (items, shared, onSaved) => {
    const disclosuresByItem = items.map((item) =>
      shared ? selectUndecided(client.view, item) : [],
    );
    const unseen = disclosuresByItem.flat().filter((disclosure) => !isPlainItemText(disclosure));
    const request = { items, disclosuresByItem, shared, onSaved, unseen };
    return unseen.length ? setReview(request) : save(request);
  };

  const sheet = review && (
    <Sheet
      title={t("tenantSharing.title")}
      footer={<Button label={t("share.action")} onPress={() => save(review)} />}
      onClose={() => setReview(null)}
    >
      <DisclosureSection destination="tenant" disclosures={review.unseen} choices={choices} />
    </Sheet>
  );
  return { setShared, sheet };
};
