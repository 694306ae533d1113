import { useNavigation } from "@react-navigation/native";
import { TaskRow } from "../../components/Cards";
import DuePill from "../../components/Cards/DuePill";
import { Inline, Row } from "../../components/Common";
import { useParentLabel } from "../../hooks/useParentLabel";

function ItemServiceRow({ task }) {
  const navigation = useNavigation();
  const { icon, label } = useParentLabel(task);
  const book = () => navigation.navigate("JobEditor", { taskId: task.id });
  return (
    <Row icon={icon} title={task.title} subtitle={label} onPress={book}>
      <Inline>
        <DuePill task={task} />
      </Inline>
    </Row>
  );
}

/** A customer's task, which opens as a new job. A job completes only the tasks of items. */
export default function ServiceRow({ row: task }) {
  return task.itemId ? <ItemServiceRow task={task} /> : <TaskRow row={task} />;
}
