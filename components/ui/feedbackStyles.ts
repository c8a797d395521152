import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const feedbackStyles = {
  success: { icon: CircleCheck, border: 'border-successBorder' },
  error: { icon: CircleAlert, border: 'border-errorBorder' },
  warning: { icon: TriangleAlert, border: 'border-warningBorder' },
  info: { icon: Info, border: 'border-infoBorder' },
} as const;

export type FeedbackTone = keyof typeof feedbackStyles;
