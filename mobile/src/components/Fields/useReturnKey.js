import { useContext, useEffect } from "react";
import { isTouchDevice } from "../../device/page";
import { FormContext } from "./Form";

const DOCUMENT_POSITION_FOLLOWING = 4;

const compareByPosition = (first, second) =>
  first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING ? -1 : 1;

/**
 * Returns the return-key handler of the input in `inputRef`. It submits the Form. With no
 * `onSubmit`, or on a touch device with several inputs, it focuses the next input instead or, after
 * the last, closes the keyboard.
 */
export const useReturnKey = (inputRef) => {
  const { inputs, onSubmit } = useContext(FormContext);

  useEffect(() => {
    const input = inputRef.current;
    inputs.add(input);
    return () => {
      inputs.delete(input);
    };
  }, [inputs, inputRef]);

  const focusNextInput = () => {
    const sortedInputs = [...inputs].sort(compareByPosition);
    const nextInput = sortedInputs[sortedInputs.indexOf(inputRef.current) + 1];
    if (nextInput) nextInput.focus();
    else inputRef.current.blur();
  };
  return () => (!onSubmit || (isTouchDevice() && inputs.size > 1) ? focusNextInput() : onSubmit());
};
