import { getObstacleToSigningLink } from "@tendbook/domain/features/business/signingLinks.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Common";
import SigningLinkSheet from "./SigningLinkSheet";

export default function SigningLinkButton({ job, sendsInvoice, onSent, ...button }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (getObstacleToSigningLink(job)) return null;
  return (
    <>
      <Button
        kind="tonal"
        icon="link-variant"
        label={t("signingLink.open")}
        onPress={() => setIsOpen(true)}
        {...button}
      />
      {isOpen && (
        <SigningLinkSheet
          job={job}
          sendsInvoice={sendsInvoice}
          onSent={onSent}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
