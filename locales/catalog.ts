import type { en } from './messages/en';

/** A message with CLDR plural forms, selected by its `count` value. */
interface PluralMessage {
  one?: string;
  few?: string;
  many?: string;
  other: string;
}

type TranslationOf<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Source[Key] extends { other: string }
      ? PluralMessage
      : TranslationOf<Source[Key]>;
};

type KeyPaths<Source> = {
  [Key in keyof Source & string]: Source[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPaths<Source[Key]>}`;
}[keyof Source & string];

/** The shape of every language's messages. A missing or extra key fails the type check. */
export type Catalog = TranslationOf<typeof en>;

/** A dotted path to a message, such as `common.save`. */
export type MessageKey = KeyPaths<typeof en>;
