import type { EventReducers } from './messages';

export type BreakoutErrorCode = never;
export const breakoutCommandSchemas = {};
export interface BreakoutState {}
export const EMPTY_BREAKOUT_STATE: BreakoutState = {};
export interface BreakoutEvents {}
export const breakoutEventReducers: EventReducers<BreakoutState, BreakoutEvents> = {};
