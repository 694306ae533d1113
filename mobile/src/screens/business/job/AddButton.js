import { Button } from "../../../components/Common";
import { GLOVED_TARGET } from "../../../styles/theme";

/** Work in progress is done in gloves. */
export const buttonSizeOn = ({ status }) => (status === "in_progress" ? "gloved" : "small");

export const iconSizeOn = ({ status }) => (status === "in_progress" ? GLOVED_TARGET : undefined);

export default function AddButton({ job, ...props }) {
  return <Button grow kind="tonal" icon="plus" size={buttonSizeOn(job)} {...props} />;
}
