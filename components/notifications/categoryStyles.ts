import type { NotificationCategory } from '@jianglin/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import type { IconComponent } from '@/components/ui/Icon';
import type { Tone } from '@/lib/theme';

export const CATEGORY_STYLES: Record<NotificationCategory, { icon: IconComponent; tone: Tone }> = {
  newJobs: { icon: MapPin, tone: 'pending' },
  quotes: { icon: Tag, tone: 'quoted' },
  orders: { icon: ClipboardList, tone: 'success' },
  chat: { icon: MessageCircle, tone: 'tint' },
  account: { icon: ShieldCheck, tone: 'neutral' },
};
