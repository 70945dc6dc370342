import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';
import { recipientPickerToggled } from '@/store/callSlice';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { RecipientPicker } from './RecipientPicker';

export function ChatPanel(): ReactElement {
  const dispatch = useDispatch();
  const isPickerOpen = useAppSelector(({ call }) => call.isRecipientPickerOpen);
  if (isPickerOpen) {
    return <RecipientPicker onClose={() => dispatch(recipientPickerToggled(false))} />;
  }
  return (
    <>
      <MessageList />
      <Composer onChangeRecipient={() => dispatch(recipientPickerToggled(true))} />
    </>
  );
}
