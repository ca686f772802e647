type FewKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_few` : never;

/** The Romanian form of English `Texts`: the same keys, and `_few` for each plural. */
export type RomanianTexts<Texts> = {
  [Key in keyof Texts as Key | FewKey<Key>]: Texts[Key] extends string
    ? string
    : RomanianTexts<Texts[Key]>;
};

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What the rider can do next. */
  message: string;
}
