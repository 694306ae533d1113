/** Scribbles on the signature pad that is in view. */
export const drawOnPad = async (person) => {
  const { mouse } = person.page;
  const pad = person.byRole("img", "Signature pad");
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = await pad.boundingBox();
  await mouse.down();
  for (let step = 1; step <= 8; step += 1) {
    await mouse.move(x + 40 + step * 25, y + (step % 2 ? 40 : 110), { steps: 3 });
  }
  await mouse.up();
};

export const signOnPad = async (person) => {
  await drawOnPad(person);
  await person.tap("Confirm signature");
};
