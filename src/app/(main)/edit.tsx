import { PhotoEditor } from '@/components/editing/PhotoEditor';
import { CursorScreen } from '@/components/viewer/CursorScreen';

export default function EditRoute() {
  return <CursorScreen title="Rotate and crop" Content={PhotoEditor} />;
}
