import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, PickerSheet } from "../../../components/Common";
import { useLayout } from "../../../hooks/useLayout";
import { QUEUE_ICONS } from "./looks";

const MAIN_LISTS = ["mine", "open", "today"];
const OTHER_LIST_ICONS = { ...QUEUE_ICONS, closed: "archive-outline" };
const OTHER_LISTS = Object.keys(OTHER_LIST_ICONS);

export const LISTS = [...MAIN_LISTS, ...OTHER_LISTS];

/** One line of chips. A phone swipes through all the lists; a mouse picks the others from a menu. */
export default function JobListChoice({ lists, value, onChange }) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [isPicking, setIsPicking] = useState(false);
  const toOption = (name) => ({ value: name, label: t(`job.lists.${name}`) });
  const chips = { scroll: true, label: t("job.list"), value };
  if (!wide) return <Chips {...chips} options={LISTS.map(toOption)} onChange={onChange} />;

  const menuOption = OTHER_LISTS.includes(value)
    ? toOption(value)
    : { value: "other", label: t("job.otherLists"), icon: "chevron-down" };
  const toMenuItem = (name) => ({
    ...toOption(name),
    icon: OTHER_LIST_ICONS[name],
    detail: lists[name] && t("job.count", { count: lists[name].length }),
  });
  return (
    <>
      <Chips
        {...chips}
        options={[...MAIN_LISTS.map(toOption), menuOption]}
        onChange={(name) => (MAIN_LISTS.includes(name) ? onChange(name) : setIsPicking(true))}
      />
      {isPicking && (
        <PickerSheet
          title={t("job.list")}
          options={OTHER_LISTS.map(toMenuItem)}
          value={value}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
