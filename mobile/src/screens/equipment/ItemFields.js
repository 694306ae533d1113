import { CATEGORIES, TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { guessKind } from "@tendbook/domain/features/equipment/catalog/guessKind.js";
import { findSameSerial } from "@tendbook/domain/features/equipment/serials.js";
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { useMemo } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, Chips, Notice } from "../../components/Common";
import { DateField, FieldPair, SelectField, TextField, useField } from "../../components/Fields";
import { useRecords } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { findItems, roomsOf } from "../../selectors/equipment";
import { CATEGORY_ICONS, iconOfItem } from "../../styles/equipmentIcons";

const MOST_ROOMS = 12;

// An installation can be booked ahead, but a later date than this is probably a typo.
const MAX_DAYS_AHEAD = 90;

const selectNeighbours = (view, propertyId) => findItems(view, { propertyId });

/** A new item's type and category are guessed from its name until the user selects either. */
export function NameField({ isNew }) {
  const { t } = useTranslation();
  const { getFieldState, setValue } = useFormContext();

  const applyGuessedKind = (name) => {
    if (getFieldState("category").isTouched) return;
    const guess = guessKind(name);
    setValue("category", guess?.category ?? "other");
    setValue("type", guess?.type ?? "");
  };

  return (
    <TextField
      name="name"
      label={t("common.name")}
      placeholder={t("item.nameExample")}
      {...(isNew && { hint: t("item.onlyName"), onChange: applyGuessedKind })}
    />
  );
}

export function KindFields() {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const categories = CATEGORIES.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
  const types = useMemo(() => {
    const toOption = ([type, { category }]) => ({
      value: type,
      label: t(`types.${type}`),
      detail: t(`categories.${category}`),
      icon: iconOfItem({ type, category }),
    });
    return [
      { value: "", label: t("item.noType"), icon: "shape-outline" },
      ...Object.entries(TYPES).map(toOption),
    ];
  }, [t]);

  const handleTypeChange = (type) => {
    setValue("category", TYPES[type]?.category ?? getValues("category"), { shouldTouch: true });
    if (!type || getValues("name").trim()) return;
    setValue("name", t(`types.${type}`));
    clearErrors(["name", "root"]);
  };
  const handleCategoryChange = (category) => {
    setValue("category", category, { shouldTouch: true });
    if (TYPES[getValues("type")]?.category !== category) setValue("type", "");
  };

  return (
    <FieldPair>
      <SelectField name="type" label={t("item.type")} options={types} onChange={handleTypeChange} />
      <SelectField
        name="category"
        label={t("item.category")}
        options={categories}
        onChange={handleCategoryChange}
      />
    </FieldPair>
  );
}

export function RoomField({ propertyId }) {
  const { t } = useTranslation();
  const { value, change } = useField("room");
  const items = useRecords(selectNeighbours, propertyId);
  const rooms = useMemo(
    () =>
      roomsOf(items)
        .slice(0, MOST_ROOMS)
        .map((room) => ({ value: room, label: room })),
    [items],
  );
  return (
    <>
      <TextField name="room" label={t("item.room")} />
      {rooms.length > 0 && (
        <Chips
          scroll
          label={t("item.knownRooms")}
          options={rooms}
          value={value}
          onChange={change}
        />
      )}
    </>
  );
}

function SerialWarning({ id, propertyId }) {
  const { t } = useTranslation();
  const twin = findSameSerial(useRecords(selectNeighbours, propertyId), {
    id,
    serial: useWatch({ name: "serial" }),
  });
  return twin ? (
    <Notice tone="warning" message={t("item.sameSerial", { name: twin.name })} />
  ) : null;
}

export function LabelFields({ id, propertyId }) {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField name="brand" label={t("item.brand")} />
      <FieldPair>
        <TextField name="model" kind="code" label={t("item.model")} />
        <TextField name="serial" kind="code" label={t("item.serial")} />
      </FieldPair>
      <SerialWarning id={id} propertyId={propertyId} />
    </Card>
  );
}

function ItemDateField({ name }) {
  const { t } = useTranslation();
  const isFarAhead = useWatch({ name }) > plusDays(useToday(), MAX_DAYS_AHEAD);
  const warning = isFarAhead && <Notice tone="warning" message={t("item.farFutureDate")} />;
  return <DateField name={name} label={t(`item.${name}`)} warning={warning} />;
}

export function PurchaseFields({ currency, estimated }) {
  const { t } = useTranslation();
  const isDateScanned = useFormState().touchedFields.manufactureDate;
  return (
    <Card>
      <FieldPair>
        <ItemDateField name="installDate" />
        <ItemDateField name="purchaseDate" />
      </FieldPair>
      {(estimated || isDateScanned) && (
        <DateField name="manufactureDate" label={t("scan.manufactureDate")} />
      )}
      <TextField name="price" kind="decimal" label={t("item.price")} unit={currency} />
      <TextField name="notes" kind="multiline" label={t("common.notes")} />
    </Card>
  );
}
