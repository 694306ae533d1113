import { useNavigation } from "@react-navigation/native";
import { useRow } from "../../context/RecordsContext";
import { ItemRow } from "../Cards";
import { Card } from "../Common";

/** The item that a record belongs to. */
export default function ItemLink({ id }) {
  const navigation = useNavigation();
  const item = useRow("items", id);
  if (!item) return null;
  return (
    <Card rows>
      <ItemRow row={item} onPress={() => navigation.navigate("Item", { id })} />
    </Card>
  );
}
