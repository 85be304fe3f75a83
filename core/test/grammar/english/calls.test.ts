import { expect, it } from 'vitest'
import { parseCommand } from '../../../src/grammar/index.ts'

const parseEnglish = (transcript: string) => parseCommand(transcript, 'en')

it.each([
  ['Hey can you ring my mum please', 'mum'],
  ['give the dentist a quick call', 'dentist'],
  ["I'd like to speak to Dr. Okonkwo", 'Dr. Okonkwo'],
  ["Call uh what's her name Beatriz", 'Beatriz'],
  ['Call Mina Oh', 'Mina Oh'],
  ['Call 🌻Mina', '🌻Mina'],
  ['call home', 'home'],
  ['Call the office', 'office'],
  ['call Home Depot', 'Home Depot'],
  ['call my mother in law', 'mother in law'],
  ['call 24 hour fitness', '24 hour fitness'],
  ['Call 7-Eleven', '7-Eleven'],
  ['call call mom', 'mom'],
  ['Call Will', 'Will'],
  ['Call One Stop Pharmacy', 'One Stop Pharmacy'],
  ['Call Оленка', 'Оленка'],
  ['would you be able to call my accountant for me', 'accountant'],
  ['get me Oscar on the line', 'Oscar'],
  ['can you get my wife on the phone please', 'wife'],
  ['i need to talk to Oscar', 'Oscar'],
  ["return Oscar's call", 'Oscar'],
  ['make a call', ''],
  ['make a call for me to Oscar', 'Oscar'],
  ["let's give Oscar a buzz", 'Oscar'],
  ['give my mom a call back', 'mom'],
  ['start an audio call with Oscar Diaz', 'Oscar Diaz'],
  ['call my friend Oscar', 'friend Oscar'],
  ['call AT&T', 'AT&T'],
  ['Call. Oscar. Diaz.', 'Oscar Diaz'],
  ['start calling Oscar', 'Oscar'],
  ['No, call Oscar', 'Oscar'],
  ['Call Oscar from my contacts', 'Oscar'],
  ['call IT support', 'IT support'],
  ["call mom's", "mom's"],
])('finds the recipient in %j', (transcript, contactQuery) => {
  expect(parseEnglish(transcript)).toMatchObject({
    action: 'call',
    contactQuery,
    hasIgnoredWords: false,
  })
})

it.each([
  ['Give Uncle Ray a ring on his cell.', 'Uncle Ray', 'mobile'],
  ['Call Nadia at the office', 'Nadia', 'work'],
  ['try oscar on his cell', 'oscar', 'mobile'],
  ['call nadia on her work phone thanks', 'nadia', 'work'],
  ["Call Nadia's mobile.", 'Nadia', 'mobile'],
  ['Call Dad at home, no, at work', 'Dad', 'work'],
  ["call the doctor's office", 'doctor', 'work'],
])('finds the number label in %j', (transcript, contactQuery, numberLabel) => {
  expect(parseEnglish(transcript)).toMatchObject({ contactQuery, numberLabel })
})

it.each([
  ['FaceTime audio Dad', 'Dad', true],
  ['Face time Dad audio only', 'Dad', true],
  ['call dad on facetime audio', 'dad', true],
  ['make a FaceTime audio call to Ines', 'Ines', true],
  ['Get Hugo on FaceTime', 'Hugo', false],
  ['FaceTime with the kids', 'kids', false],
  ['can I video chat with Nana', 'Nana', false],
  ['give Oscar a video call', 'Oscar', false],
  ['FaceTime Anna no video', 'Anna', true],
])('chooses FaceTime video or audio for %j', (transcript, contactQuery, isAudioOnly) => {
  expect(parseEnglish(transcript)).toMatchObject({ action: 'facetime', contactQuery, isAudioOnly })
})

it.each([
  ['Call Tess on WhatsApp', 'Tess', 'whatsapp'],
  ['WhatsApp call Tess', 'Tess', 'whatsapp'],
  ['make a Viber call to grandma', 'grandma', 'viber'],
  ['video call Tess on Telegram', 'Tess', 'telegram'],
])('finds the messenger in %j', (transcript, contactQuery, callMessenger) => {
  expect(parseEnglish(transcript)).toMatchObject({ contactQuery, callMessenger })
})

it.each([
  ['Call Mom tomorrow at five', 'Mom'],
  ['Call the clinic to cancel my appointment', 'clinic'],
  ["Call Mom and tell her I'm sorry", 'Mom'],
  ['call mom on her other number', 'mom'],
  ['Call Mom and put her on speaker', 'Mom'],
  ['Call Mom not Dad', 'Mom'],
  ['call mom later', 'mom'],
])('reports the unused words of %j', (transcript, contactQuery) => {
  expect(parseEnglish(transcript)).toMatchObject({ contactQuery, hasIgnoredWords: true })
})

it.each([
  ['Dial 911', '911'],
  ['call five five five oh one two three', '5550123'],
  ['dial plus four four two zero seven nine four six zero nine five eight', '+442079460958'],
  ['call one eight hundred five five five zero one double nine', '18005550199'],
  ['Call +1 (202) 555-0143 please', '+12025550143'],
  ['Call 555 0123 no wait 555 0124', '5550124'],
])('reads the number in %j', (transcript, phoneNumber) => {
  expect(parseEnglish(transcript)?.spokenTarget).toEqual({ kind: 'phone', value: phoneNumber })
})

it.each([
  ['Call Mom, no wait, Dad', 'call', 'Dad'],
  ['call mom I mean call dad', 'call', 'dad'],
  ['Call Tess, actually, FaceTime her', 'facetime', 'Tess'],
  ['give Mom a call no wait give Dad a call', 'call', 'Dad'],
  ['give Mom I mean Dad a call', 'call', 'Dad'],
  ["Don't call Mom, call Dad", 'call', 'Dad'],
  ["don't text Tess just call her", 'call', 'Tess'],
  ['Call not Mom but Dad', 'call', 'Dad'],
  ['Send Anna a text no wait call her', 'call', 'Anna'],
  ['Text Anna no wait call Anna', 'call', 'Anna'],
])('follows the self-correction in %j', (transcript, action, contactQuery) => {
  expect(parseEnglish(transcript)).toMatchObject({ action, contactQuery })
})

it.each(['Contact Oscar', 'Try Oscar again', 'Get me Oscar', 'Get in touch with Oscar'])(
  'reads the vague %j as a call that must not run automatically',
  (transcript) => {
    expect(parseEnglish(transcript)).toMatchObject({
      action: 'call',
      contactQuery: 'Oscar',
      hasIgnoredWords: true,
    })
  }
)
