/** The same screen for another record is another screen, not an update of this one. */
export const getScreenId = ({ params }) => params?.id ?? params?.mediaKey;

/**
 * Makes `navigate` go back to a record that is already open. By default it moves that screen to the
 * top, and react-native-screens can stop receiving touches when a native stack is reordered.
 */
export const popToOpenRecord = (router) => ({
  getStateForAction: (state, action, options) => {
    const opensRecord = action.type === "NAVIGATE" && getScreenId(action.payload);
    const popAction = opensRecord && { ...action, payload: { ...action.payload, pop: true } };
    return router.getStateForAction(state, popAction || action, options);
  },
});

/** Replaces the current screen by a record's, or goes back to that one if it is already open. */
export const replaceWithRecord = (navigation, screen, params) => navigation.popTo(screen, params);
