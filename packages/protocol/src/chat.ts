import type { EventReducers } from './messages';

export type ChatErrorCode = never;
export const chatCommandSchemas = {};
export interface ChatState {}
export const EMPTY_CHAT_STATE: ChatState = {};
export interface ChatEvents {}
export const chatEventReducers: EventReducers<ChatState, ChatEvents> = {};
