import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const STATUS_APPEARANCES = {
  info: { icon: Info, tone: 'primary' },
  success: { icon: CircleCheck, tone: 'success' },
  warning: { icon: CircleAlert, tone: 'warning' },
  error: { icon: TriangleAlert, tone: 'error' },
} as const;
