import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/Common/Button";
import Sheet from "../components/Common/Sheet";
import Text from "../components/Common/Text";
import Toast from "../components/Common/Toast";
import { FeedbackContext } from "../hooks/useFeedback";
import { useFormat } from "../hooks/useFormat";

export function FeedbackProvider({ children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      toast: (message, action) => setToast({ message, action }),
      showError: (error) => setToast({ message: format.error(error), failed: true }),
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    }),
    [format],
  );

  const answer = (agreed) => {
    setQuestion(null);
    question.resolve(agreed);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          {question.message && <Text tone="muted">{question.message}</Text>}
          <Button
            kind={question.danger ? "danger" : "filled"}
            label={question.action}
            onPress={() => answer(true)}
          />
          <Button
            kind="plain"
            label={question.cancel ?? t("common.cancel")}
            onPress={() => answer(false)}
          />
        </Sheet>
      )}
      {toast && <Toast toast={toast} onChange={setToast} />}
    </FeedbackContext>
  );
}
