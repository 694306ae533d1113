import { readFileSync } from "node:fs";

test.each(["package-lock.json", "package.json", "bench/package-lock.json"])(
  "%s names nothing from Hugging Face",
  (name) => {
    const text = readFileSync(new URL(`../${name}`, import.meta.url), "utf8");
    expect(text.match(/hugging.?face|@xenova|moonshine|llama-tokenizer/gi)).toBeNull();
  },
);
