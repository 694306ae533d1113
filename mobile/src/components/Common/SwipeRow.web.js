/** In a browser a sideways swipe moves through the history, so the row has only its button. */
export default function SwipeRow({ children }) {
  return children;
}
