import type { Language } from '@xinglin/protocol';

type Translation = string | { one: string; other: string };

/** One text in every language, so that a missing translation is a type error. */
export type Message = Record<Language, Translation>;

export function defineMessages<Key extends string>(messages: Record<Key, Message>): Record<Key, Message> {
  return messages;
}
