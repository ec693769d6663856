import { router } from 'expo-router';

export function openNewNote(directoryId: string): void {
  router.navigate({ pathname: '/note', params: { type: 'standalone', id: directoryId } });
}
