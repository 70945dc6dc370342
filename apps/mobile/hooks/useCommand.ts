import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CommandName, CommandPayloads } from '@xinglin/protocol';
import { useActiveMeeting } from '@/context/ActiveMeetingContext';
import { useServices } from '@/context/ServicesContext';
import { showErrorToast } from '@/lib/toasts';

/** Sends a meeting command, and shows a refusal as a toast. */
export function useCommand<Name extends CommandName>(
  name: Name,
): UseMutationResult<void, Error, CommandPayloads[Name]> {
  const { activeMeeting } = useServices();
  const meeting = useActiveMeeting();
  return useMutation({
    mutationFn: (payload: CommandPayloads[Name]) => meeting.socket.sendCommand(name, payload),
    onError: (error) => {
      // Closing the meeting fails the commands in flight, the one that closed it included.
      if (activeMeeting.getValue() === meeting) {
        showErrorToast(error);
      }
    },
  });
}
