import { Tabs } from 'expo-router/js-tabs'
import HistoryIcon from 'lucide-react-native/icons/history'
import Mic from 'lucide-react-native/icons/mic'
import Settings2 from 'lucide-react-native/icons/settings-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/components/ui/icon'
import { FONT_FAMILIES } from '@/lib/theme/tokens'
import { useTheme } from '@/lib/theme/use-theme'

const TAB_BAR_HEIGHT = 58

const TABS = [
  { route: 'index', name: 'speak', icon: Mic },
  { route: 'history', name: 'history', icon: HistoryIcon },
  { route: 'settings', name: 'settings', icon: Settings2 },
] as const

export function TabNavigator(): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES['sans-medium'],
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}>
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'primary' : 'muted-foreground'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
