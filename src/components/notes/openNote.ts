import { router } from 'expo-router';

export function openNote(id: string): void {
  router.navigate({ pathname: '/notes/[id]', params: { id } });
}
