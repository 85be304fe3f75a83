import AsyncStorage from '@react-native-async-storage/async-storage'
import { reloadAppAsync } from 'expo'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { simulateReturnToApp } from '../../stand-ins/app-lifecycle'
import { storageControls } from '../../stand-ins/storage'
import { ChoiceControl } from '../choice-control'
import { PanelSection } from '../panel-section'

export function DeviceSection(): ReactNode {
  return (
    <PanelSection title="Device">
      <ChoiceControl
        label="Storage"
        store={storageControls}
        field="state"
        options={['working', 'full']}
      />
      <Button
        variant="outline"
        size="small"
        label="Leave the app and return"
        onPress={simulateReturnToApp}
      />
      <Button
        variant="outline"
        size="small"
        label="Reset to a fresh install"
        onPress={resetInstall}
      />
    </PanelSection>
  )
}

async function resetInstall(): Promise<void> {
  await AsyncStorage.clear()
  await reloadAppAsync()
}
