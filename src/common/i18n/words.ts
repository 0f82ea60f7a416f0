type PluralBase<Key> = Key extends `${infer Base}_other` ? Base : never;

/** Another language's words: every key of the English ones, plus the plural forms that English lacks. */
export type Words<English> = {[Key in keyof English]: English[Key] extends string ? string : Words<English[Key]>} & {
  [Key in keyof English as `${PluralBase<Key>}_${'zero' | 'two' | 'few' | 'many'}`]?: string;
} & {
  // For Arabic's three to ten `{{minutes}}`.
  [Key in keyof English & string as English[Key] extends string ? `${Key}_few` : never]?: string;
};

/** `chat.send`; the forms of a plural share one key. */
export type KeyOf<English> = {
  [Key in keyof English & string]: English[Key] extends string
    ? Key extends `${infer Base}_${'one' | 'other'}`
      ? Base
      : Key
    : `${Key}.${KeyOf<English[Key]>}`;
}[keyof English & string];

export type Values = Record<string, string | number | null | undefined>;
export type Translate<Key extends string> = (key: Key, values?: Values) => string;
