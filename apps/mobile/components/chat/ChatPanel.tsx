import { useState, type ReactElement } from 'react';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RecipientPicker } from './RecipientPicker';

export function ChatPanel(): ReactElement {
  const [isPickerOpen, setPickerOpen] = useState(false);
  if (isPickerOpen) {
    return <RecipientPicker onClose={() => setPickerOpen(false)} />;
  }
  return (
    <>
      <MessageList />
      <Composer onChangeRecipient={() => setPickerOpen(true)} />
    </>
  );
}
