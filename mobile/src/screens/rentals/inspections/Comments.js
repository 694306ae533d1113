import { Card, Text } from "../../../components/Common";
import { Column, Columns, listColumns } from "./RoomState";
import { useInspectionWording } from "./useInspectionWording";

/** The tenant's comments, in a check-out beside those of the check-in. */
export default function Comments({ inspection }) {
  const t = useInspectionWording(inspection);
  return (
    <Card>
      <Columns>
        {listColumns(t, inspection).map(({ heading, found: { tenantComments } }) => (
          <Column key={heading} heading={heading}>
            <Text selectable tone={tenantComments ? "text" : "muted"}>
              {tenantComments ?? t("inspection.nothingNoted")}
            </Text>
          </Column>
        ))}
      </Columns>
    </Card>
  );
}
