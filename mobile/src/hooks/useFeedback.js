import { createContext, useContext } from "react";

export const FeedbackContext = createContext({});

/**
 * - `toast(message, { label, onPress })` says what happened, and may offer one action.
 * - `showError(error)` says why something failed.
 * - `confirm({ title, message, action, danger })` resolves to whether the user agreed.
 */
export const useFeedback = () => useContext(FeedbackContext);
