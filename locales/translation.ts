/** The shape of a Korean translation file. English adds a `key_one` beside a key that takes `count`. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [key: `${string}_one`]: string };
