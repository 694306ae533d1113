import { Button } from "../../../components/Common";

/** Work in progress is done in gloves. */
export const buttonSizeOn = ({ status }) => (status === "in_progress" ? "gloved" : "small");

export const iconSizeOn = ({ status }) => (status === "in_progress" ? 64 : undefined);

export default function AddButton({ job, ...props }) {
  return <Button grow kind="tonal" icon="plus" size={buttonSizeOn(job)} {...props} />;
}
