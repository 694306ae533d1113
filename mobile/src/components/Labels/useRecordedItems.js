import { useNavigation, useRoute } from "@react-navigation/native";
import { findSameSerial } from "@tendbook/domain/features/equipment/serials.js";
import { findLinkedItems, parseShareUrl } from "@tendbook/domain/features/sharing/shareUrl.js";
import { useClient } from "../../context/RecordsContext";

/** Recognises equipment that is already recorded, other than the item that is being edited. */
export const useRecordedItems = (closeScanner) => {
  const { view } = useClient();
  const navigation = useNavigation();
  const editedId = useRoute().params?.id;

  const openItem = ({ id }) => {
    closeScanner();
    navigation.navigate("Item", { id });
  };

  return {
    openItem,
    findBySerial: (serial) => findSameSerial(view.find("items"), { id: editedId, serial }),
    /** The edited item's own sticker is ignored, since it may be stuck beside the label. */
    openIfSticker: ({ text }) => {
      const shareUrl = parseShareUrl(text);
      const items = shareUrl ? findLinkedItems(view, shareUrl.tokenHash) : [];
      if (items.length === 1 && items[0].id !== editedId) openItem(items[0]);
    },
  };
};
