import type { EventReducers } from './messages';

export const reactionCommandSchemas = {};
export interface ReactionState {}
export const EMPTY_REACTION_STATE: ReactionState = {};
export interface ReactionEvents {}
export const reactionEventReducers: EventReducers<ReactionState, ReactionEvents> = {};
