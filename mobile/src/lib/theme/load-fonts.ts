import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium'
import { loadAsync } from 'expo-font'
import { FONT_FAMILIES } from './tokens'

export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.sans]: Geist_400Regular,
    [FONT_FAMILIES['sans-medium']]: Geist_500Medium,
    [FONT_FAMILIES['sans-semibold']]: Geist_600SemiBold,
    [FONT_FAMILIES.serif]: Literata_500Medium,
  })
}
