import type { Channel } from '@sayso/core/command'
import type { LucideIcon } from 'lucide-react-native'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import PhoneCall from 'lucide-react-native/icons/phone-call'
import Send from 'lucide-react-native/icons/send'
import Video from 'lucide-react-native/icons/video'

export const CHANNEL_ICONS: Record<Channel, LucideIcon> = {
  phone: Phone,
  facetime: Video,
  messages: MessageSquare,
  whatsapp: MessageCircle,
  telegram: Send,
  viber: PhoneCall,
  signal: MessageCircleDashed,
  mail: Mail,
}
