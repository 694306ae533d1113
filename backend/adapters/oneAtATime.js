import { Refusal } from "@tendbook/domain/errors/refusal.js";

/** Makes calls to slow `work` take turns. With `maxQueue` waiting, the next is refused at once. */
export const oneAtATime = (work, { maxQueue }) => {
  let unfinished = 0;
  let lastTurn = Promise.resolve();

  const finish = () => {
    unfinished -= 1;
  };

  return async (input) => {
    if (unfinished > maxQueue) throw new Refusal(503, "busy");
    unfinished += 1;
    const turn = lastTurn.then(() => work(input));
    lastTurn = turn.then(finish, finish);
    return turn;
  };
};
