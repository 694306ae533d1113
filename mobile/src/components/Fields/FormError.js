import { useFormState } from "react-hook-form";
import { useFormat } from "../../hooks/useFormat";
import Notice from "../Common/Notice";

/** Why the enclosing Form could not be saved. */
export default function FormError() {
  const format = useFormat();
  const code = useFormState().errors.root?.message;
  return code ? <Notice tone="danger" message={format.errorCode(code)} /> : null;
}
