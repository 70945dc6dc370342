import { object, type AnySchema, type InferType } from 'yup';

/** The payload type of each entry in a map of schemas. */
export type PayloadsOf<Schemas extends Record<string, AnySchema>> = {
  [Name in keyof Schemas]: InferType<Schemas[Name]>;
};

/** One pure function for each event of a feature. It returns the state fields that the event changes. */
export type EventReducers<State, Events> = {
  [Name in keyof Events]: (state: State, payload: Events[Name]) => Partial<State>;
};

export const emptyPayloadSchema = object({});

/** Replaces the item that has the same ID, keeping its index, or appends the item. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((existing) => (existing.id === item.id ? item : existing))
    : [...items, item];
}
