import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore, restoreStore, type AppStore } from '@/store/store';
import { AccountSession } from './account/AccountSession';
import type { Adapters } from './adapters';
import { deleteAbandonedMessages } from './chat/queue';
import { ParticipationStorage } from './connection/ParticipationStorage';
import type { ActiveMeeting } from './meeting/ActiveMeeting';
import { navigationRef } from './navigation';
import { ACCOUNT_QUERY_KEY, createQueryClient } from './queryClient';
import { ValueStore } from './ValueStore';

/** The objects that live outside React for as long as the app runs. */
export interface AppServices {
  adapters: Adapters;
  store: AppStore;
  queryClient: QueryClient;
  account: AccountSession;
  activeMeeting: ValueStore<ActiveMeeting | null>;
  participationStorage: ParticipationStorage;
}

export async function createServices(adapters: Adapters): Promise<AppServices> {
  const store = createStore();
  const queryClient = createQueryClient();
  const account = new AccountSession(adapters);
  const activeMeeting = new ValueStore<ActiveMeeting | null>(null);
  const participationStorage = new ParticipationStorage(adapters.secureStorage);

  onlineManager.subscribe(() => void account.revokePendingToken());
  account.on('cleared', () => queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] }));
  // The next user of a shared tablet must not return to a meeting as its host.
  account.on('cleared', () => participationStorage.clearParticipation());
  account.on('cleared', adapters.recordings.deleteDownloads);
  account.on('expired', () => {
    // A call has its own token and is not interrupted.
    if (!activeMeeting.getValue()) {
      navigationRef.navigate('SignIn', { isExpired: true });
    }
  });

  // A meeting that ended with the app being killed has left its pages behind.
  adapters.files.clearCache();

  adapters.recordings.deleteDownloads();

  // A keystore that cannot be read, as after a restore from backup, leaves the user signed out.
  await Promise.allSettled([
    restoreStore(store),
    account.restoreSession(),
    participationStorage.restoreParticipation(),
  ]);
  deleteAbandonedMessages(store);
  return { adapters, store, queryClient, account, activeMeeting, participationStorage };
}
