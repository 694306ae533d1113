import { useMemo, useState } from "react";
import ConfirmSheet from "../components/Common/ConfirmSheet";
import { OverlayProvider } from "../components/Common/Overlays";
import Toast from "../components/Common/Toast";
import { FeedbackContext } from "../hooks/useFeedback";
import { useFormat } from "../hooks/useFormat";
import { logIfUnexpected } from "../services/errorLog";

export function FeedbackProvider({ children }) {
  const format = useFormat();
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      toast: (message, action) => setToast({ message, action }),
      showError: (error) => {
        logIfUnexpected(error);
        setToast({ message: format.error(error), failed: true });
      },
      confirm: (options) => new Promise((resolve) => setQuestion({ ...options, resolve })),
    }),
    [format],
  );

  const answerQuestion = (isConfirmed) => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };
  const overlay = (
    <>
      {question && <ConfirmSheet question={question} onAnswer={answerQuestion} />}
      {toast && <Toast toast={toast} onChange={setToast} />}
    </>
  );

  return (
    <FeedbackContext value={feedback}>
      <OverlayProvider overlay={overlay}>{children}</OverlayProvider>
    </FeedbackContext>
  );
}
