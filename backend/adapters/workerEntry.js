import { Refusal } from "@tendbook/domain/errors/refusal.js";

/** An error loses its class and its fields between threads, so a Refusal crosses as data. */
export default async ({ file, input }) => {
  const { default: work } = await import(file);
  try {
    return { output: await work(input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.fields] };
  }
};
