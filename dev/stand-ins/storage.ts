import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStorage } from '@/ports/key-value-storage'
import { createControlStore } from './control-store'

export const storageControls = createControlStore<{ state: 'working' | 'full' }>('storage', {
  state: 'working',
})

export const faultInjectingStorage: KeyValueStorage = {
  ...AsyncStorage,
  async setItem(key, value) {
    if (storageControls.getState().state === 'full') throw new Error(`Storage is full: key=${key}`)
    await AsyncStorage.setItem(key, value)
  },
}
