import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline } from "../../components/Common";
import DeclineSheet from "./DeclineSheet";

const ANSWER_STEPS = ["decline", "approve"];

/** The steps offered in each state, while the job has not started. The last is the main one. */
const STEPS_BY_STATE = {
  unsent: ANSWER_STEPS,
  undelivered: ANSWER_STEPS,
  waiting: ANSWER_STEPS,
  declined: ["approve", "new"],
  outdated: ["new"],
  expired: ["approve", "new"],
};

export const listQuoteSteps = (state, job) => {
  if (state === "approved" && job.status === "requested") return ["schedule"];
  return STEPS_BY_STATE[state] ?? [];
};

export default function QuoteSteps({ quote, steps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDeclining, setIsDeclining] = useState(false);
  const handlers = {
    approve: () => navigation.navigate("ApproveQuote", { id: quote.id }),
    decline: () => setIsDeclining(true),
    new: () => navigation.navigate("JobQuote", { id: quote.jobId }),
    schedule: () => navigation.navigate("JobEditor", { id: quote.jobId }),
  };
  return (
    <Inline>
      {steps.map((name) => (
        <Button
          key={name}
          grow
          kind={name === steps.at(-1) ? "filled" : "tonal"}
          label={t(`quote.${name}`)}
          onPress={handlers[name]}
        />
      ))}
      {isDeclining && <DeclineSheet quote={quote} onClose={() => setIsDeclining(false)} />}
    </Inline>
  );
}
