import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useSignIn() {
  const { session } = useServices();
  return useMutation({ mutationFn: session.signIn, meta: { showsError: () => true } });
}

export const useSignOut = () => useServices().session.signOut;
