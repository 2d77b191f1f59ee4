import { useStoreWrite } from '@/hooks/useStoreWrite';
import { eraseMainDatabase } from '@/storage/sync/erase';

export function useEraseData(): () => void {
  const writeStore = useStoreWrite();
  return () => void writeStore(eraseMainDatabase);
}
