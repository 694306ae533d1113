import { useTranslation } from "react-i18next";
import { joinDetails } from "../../hooks/useFormat";
import { useRole } from "../../hooks/usePermission";
import { usePlaceName } from "../../hooks/usePlaceName";
import { iconOfItem } from "../../styles/equipmentIcons";
import { CopyButton, Pill, Row, SyncMark, Text } from "../Common";
import Thumbnail from "../Common/Thumbnail";
import AttentionPills from "../Equipment/AttentionPills";
import { describeKind } from "../Equipment/describeKind";

/** An item with its model number in view, and a tap away from the clipboard. */
export default function ItemRow({ row: item, hidesRoom, ...props }) {
  const { t } = useTranslation();
  const kind = describeKind(t, item);
  const subtitle =
    joinDetails(item.brand, usePlaceName(item), !hidesRoom && item.room) ||
    (kind !== item.name && kind);
  const isLandlords = useRole(item) === "tenant";
  return (
    <Row
      icon={iconOfItem(item)}
      leading={item.coverKey ? <Thumbnail mediaKey={item.coverKey} /> : undefined}
      title={item.name}
      subtitle={subtitle}
      trailing={item.model ? <CopyButton text={item.model} /> : undefined}
      {...props}
    >
      {item.model && (
        <Text variant="label" tone="onTint" ltr>
          {item.model}
        </Text>
      )}
      {!item.retiredDate && <AttentionPills item={item} />}
      {isLandlords && <Pill icon="lock-outline" tone="accent" label={t("item.landlords")} />}
      {item.retiredDate && <Pill icon="archive-outline" tone="neutral" label={t("item.retired")} />}
      <SyncMark id={item.id} />
    </Row>
  );
}
