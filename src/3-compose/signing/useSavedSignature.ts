import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../services';
import { signatureSchema, type Signature } from './signature';

const QUERY_KEY = ['signature'];

export interface SavedSignature {
  /** Undefined also when the stored signature is unreadable, so that the user draws a new one. */
  signature: Signature | undefined;
  /** Rejects when secure storage fails. The signature then lasts until the screen closes. */
  saveSignature(signature: Signature): Promise<void>;
}

/** The signature in secure storage, which signing out clears. */
export function useSavedSignature(): SavedSignature {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    async queryFn() {
      const json = await secureStorage.getItem('signature');
      return json === null ? null : signatureSchema.parse(JSON.parse(json));
    },
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    signature: data ?? undefined,
    saveSignature(signature) {
      queryClient.setQueryData(QUERY_KEY, signature);
      return secureStorage.setItem('signature', JSON.stringify(signature));
    },
  };
}
