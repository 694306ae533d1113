import { useTranslation } from "react-i18next";
import { Card, Text } from "../../../components/Common";
import { Column, Columns, listColumns } from "./RoomState";

/** The tenant's comments, in a check-out beside those of the check-in. */
export default function Comments({ inspection }) {
  const { t } = useTranslation();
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
