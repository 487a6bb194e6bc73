import type { Api } from '@/api/api';
import { authEndpoints, type AuthorizationProof } from '@/domain/contract/auth';
import { profileSchema } from '@/domain/profile';
import { getDeviceTimeZone } from '@/services/timeZone';
import { useProfileStore } from '@/storage/profileStore';
import { useSessionStore } from '@/storage/sessionStore';
import { mergeProfileAtSignIn } from './profileSync';

export async function signIn({ callEndpoint }: Api, proof: AuthorizationProof) {
  const { sessionToken, athleteName, account, profile } = await callEndpoint(
    authEndpoints.completeSignIn,
    {
      body: {
        ...proof,
        timeZone: getDeviceTimeZone(),
        profile: profileSchema.parse(useProfileStore.getState()),
      },
    },
  );
  const { session, expiredUserId } = useSessionStore.getState();
  const isReconnection = account.userId === (session?.userId ?? expiredUserId);
  if (!isReconnection) mergeProfileAtSignIn(profile);
  useSessionStore.setState({
    session: { token: sessionToken, userId: account.userId, athleteName },
    expiredUserId: null,
  });
}

/** `createApi` removes the account's cached queries when the session ends. */
export function endSession() {
  useSessionStore.setState({ session: null, expiredUserId: null });
}
