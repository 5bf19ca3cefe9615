import { changePassword, deleteMe, updateMe, type PasswordChange } from '../../../api/generated';
import { useSession } from '../../../contexts/SessionContext';

interface AccountActions {
  saveName: (displayName: string) => Promise<void>;
  savePassword: (body: PasswordChange) => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { setUser, signOut } = useSession();
  return {
    async saveName(displayName) {
      const { data: user } = await updateMe({ body: { displayName } });
      setUser(user);
    },
    async savePassword(body) {
      const { data: user } = await changePassword({ body });
      setUser(user);
    },
    async deleteAccount() {
      await deleteMe();
      await signOut();
    },
  };
}
