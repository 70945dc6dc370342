import type { ButtonVariant } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ValueStore } from './ValueStore';

export interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface DialogRequest {
  title: string;
  message: string;
  actions: DialogAction[];
  /** Replaces Cancel where that would be unclear. */
  dismissLabel?: string;
}

export interface MenuRequest {
  title: string;
  /** `false` entries are left out, so that an action can be written as `condition && action`. */
  actions: (MenuAction | false)[];
}

export type Overlay = ({ kind: 'dialog' } & DialogRequest) | ({ kind: 'menu' } & MenuRequest);

/** The dialog or menu that `OverlayHost` shows. Each has a Cancel button besides its actions. */
export const overlayStore = new ValueStore<Overlay | null>(null);

export function showDialog(request: DialogRequest): void {
  overlayStore.setValue({ kind: 'dialog', ...request });
}

export function showMenu(request: MenuRequest): void {
  overlayStore.setValue({ kind: 'menu', ...request });
}

export function dismissOverlay(): void {
  overlayStore.setValue(null);
}
