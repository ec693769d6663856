import { router } from 'expo-router';

export function openNewNote(directoryId: string): void {
  router.push({ pathname: '/note', params: { type: 'standalone', id: directoryId } });
}
