import { CursorScreen } from '@/components/viewer/CursorScreen';
import { FileViewer } from '@/components/viewer/FileViewer';

export default function ViewerRoute() {
  return <CursorScreen title="Viewer" Content={FileViewer} />;
}
