import { ROOM_TEMPLATES } from "@tendbook/domain/features/equipment/catalog/rooms.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../../components/Fields";
import { joinDetails } from "../../../hooks/useFormat";

/** Returns the room names of each layout to start from: last time's first, then the templates. */
export const listLayouts = (t, lastRooms = []) => {
  const nameRoom = ([key, number]) => [t(`rooms.${key}`), number].filter(Boolean).join(" ");
  const templates = Object.entries(ROOM_TEMPLATES).map(([key, rooms]) => [
    key,
    rooms.map(nameRoom),
  ]);
  return {
    ...(lastRooms.length > 0 && { last: lastRooms.map(({ room }) => room) }),
    ...Object.fromEntries(templates),
  };
};

/** The form's `layout`: a key of `layouts`. */
export default function LayoutField({ layouts }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name="layout"
      label={t("inspection.whichRooms")}
      hint={joinDetails(...layouts[useWatch({ name: "layout" })])}
      options={Object.keys(layouts).map((value) => ({
        value,
        label: t(`inspection.layouts.${value}`),
      }))}
    />
  );
}
