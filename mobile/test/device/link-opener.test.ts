import { canOpenURL, openURL } from 'expo-linking'
import { sendSMSAsync } from 'expo-sms'
import { expect, test, vi } from 'vitest'
import { systemLinkOpener } from '../../device/link-opener'

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }))
vi.mock('expo-clipboard', () => ({ setStringAsync: vi.fn() }))
vi.mock('expo-sms', () => ({ sendSMSAsync: vi.fn() }))
vi.mock('expo-linking', () => ({ canOpenURL: vi.fn(), openURL: vi.fn(), openSettings: vi.fn() }))

test.each([true, false])('canOpenUrl passes on the answer %s', async (answer) => {
  canOpenURL.mockResolvedValueOnce(answer)
  expect(await systemLinkOpener.canOpenUrl('tg://msg')).toBe(answer)
})

test('canOpenUrl does not report a failed check as a missing app', async () => {
  canOpenURL.mockRejectedValueOnce(new Error('Undeclared scheme'))
  await expect(systemLinkOpener.canOpenUrl('tg://msg')).rejects.toThrow('Undeclared scheme')
})

test('openUrl rejects when the system cannot open the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'))
  await expect(systemLinkOpener.openUrl('tg://msg')).rejects.toThrow('No activity found')
})

test('composeSms passes the text without encoding it', async () => {
  await systemLinkOpener.composeSms('+14155550132', 'salt & pepper, 100% + ґ')
  expect(sendSMSAsync).toHaveBeenCalledWith('+14155550132', 'salt & pepper, 100% + ґ')
})
