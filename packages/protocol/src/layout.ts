import type { EventReducers } from './messages';

export type LayoutErrorCode = never;
export const layoutCommandSchemas = {};
export interface LayoutState {}
export const EMPTY_LAYOUT_STATE: LayoutState = {};
export interface LayoutEvents {}
export const layoutEventReducers: EventReducers<LayoutState, LayoutEvents> = {};
