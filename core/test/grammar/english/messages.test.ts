import { expect, it } from 'vitest'
import { parseCommand } from '../../../src/grammar/index.ts'

const parseEnglish = (transcript: string) => parseCommand(transcript, 'en')

it.each([
  ["Shoot Marco a text that I'm parking", 'Marco', "I'm parking"],
  ['drop Marco a line saying thanks for dinner', 'Marco', 'thanks for dinner'],
  ['Tell Marco we finally got internet over fiber', 'Marco', 'we finally got internet over fiber'],
  ['Text Marco that was hilarious', 'Marco', 'that was hilarious'],
  ['Text Marco never mind', 'Marco', 'never mind'],
  ['Tell Marco to cancel that', 'Marco', 'to cancel that'],
  ["Text Marco Rossi I'm on the train", 'Marco Rossi', "I'm on the train"],
  ["text marco rossi i'm on the train", 'marco rossi', "i'm on the train"],
  ["TEXT MARCO ROSSI I'M ON THE TRAIN", 'MARCO ROSSI', "I'M ON THE TRAIN"],
  ['Text Marco Tess wants pizza', 'Marco', 'Tess wants pizza'],
  ['Text Mom Costco closes at 8', 'Mom', 'Costco closes at 8'],
  ['text my little sister good luck tomorrow', 'little sister', 'good luck tomorrow'],
  ["Text Marco and Tess that we're late", 'Marco and Tess', "we're late"],
  ['Tell Gus from accounting that I signed', 'Gus from accounting', 'I signed'],
  ['Text Marco at work until six', 'Marco', 'at work until six'],
  ['Text Marco "don\'t forget the dog\'s leash"', 'Marco', "don't forget the dog's leash"],
  ['Text Marco -5 outside today', 'Marco', '-5 outside today'],
  ['Text Marco 👍', 'Marco', '👍'],
  ['Text Marco $20 is fine', 'Marco', '$20 is fine'],
  ['Say happy birthday to Grandpa', 'Grandpa', 'happy birthday'],
  ["Text Tess I'm on my way to Boston", 'Tess', "I'm on my way to Boston"],
  ["Tell Tess for me that I'm proud of her", 'Tess', "I'm proud of her"],
  ["Text Tess back I'm on my way", 'Tess', "I'm on my way"],
  ['Text Tess back in five', 'Tess', 'back in five'],
  ["Check with Tess if she's free", 'Tess', "if she's free"],
  ["Tell her I'm late", '', "I'm late"],
  ['Text Ihor that Оленка is here', 'Ihor', 'Оленка is here'],
  ['Ask Dad for the wifi password', 'Dad', 'for the wifi password'],
  ['text the plumber sink is leaking again', 'plumber', 'sink is leaking again'],
  ["Tell the dog walker that we're away", 'dog walker', "we're away"],
  ['text tess lasagna tonight', 'tess', 'lasagna tonight'],
  ["Text Tess bummer that you can't come", 'Tess', "bummer that you can't come"],
  ["i want to send a text to my mom asking what's for dinner", 'mom', "what's for dinner"],
  ['Text Oscar a package came for you', 'Oscar', 'a package came for you'],
  ['Text Oscar reply when you can', 'Oscar', 'reply when you can'],
  ['Text Oscar tell Anna I said hi', 'Oscar', 'tell Anna I said hi'],
  ['Tell Oscar to tell her I said hi', 'Oscar', 'to tell her I said hi'],
  ['Ask Oscar to ask if they deliver', 'Oscar', 'to ask if they deliver'],
  ['Text Oscar saying that was great', 'Oscar', 'that was great'],
  ['Text Oscar asking price is 400', 'Oscar', 'asking price is 400'],
  ['Tell Oscar the following week works', 'Oscar', 'the following week works'],
  ['Text Oscar quote is ready', 'Oscar', 'quote is ready'],
  ['Text Oscar, number 5 is ours', 'Oscar', 'number 5 is ours'],
  ['Text Will will you come', 'Will', 'will you come'],
  ["Text Hope hope you're well", 'Hope', "hope you're well"],
  ['Ask Dad will he come', 'Dad', 'will he come'],
  ["text May that I'm here", 'May', "I'm here"],
  ["Tell Uncle Will that I'm here", 'Uncle Will', "I'm here"],
  ['text grandpa joe the game is on', 'grandpa joe', 'the game is on'],
  ["tell doctor patel i'm running late", 'doctor patel', "i'm running late"],
  ['text oscar remember that we leave at 5', 'oscar', 'remember that we leave at 5'],
  ['Text Oscar Note: bring cash', 'Oscar', 'Note: bring cash'],
  ['Text Oscar address: 5 Elm Street', 'Oscar', 'address: 5 Elm Street'],
  ['text oscar code: 1234', 'oscar', 'code: 1234'],
  ['Text Oscar https://example.com/a?b=1', 'Oscar', 'https://example.com/a?b=1'],
  ['Text Oscar ok', 'Oscar', 'ok'],
  ['Thank Oscar for the flowers', 'Oscar', 'thanks for the flowers'],
  ['Thank Oscar', 'Oscar', 'thanks'],
  ['Thank Oscar saying thanks a lot', 'Oscar', 'thanks a lot'],
  ['try text Oscar we left', 'Oscar', 'we left'],
  ['Apologize to Oscar for the noise', 'Oscar', 'sorry for the noise'],
  ["Send a message saying I'm going to Boston", '', "I'm going to Boston"],
  ['Send a text saying I gave the keys to Mom', '', 'I gave the keys to Mom'],
  ["Send a text saying I'm going to Boston to Mom", 'Mom', "I'm going to Boston"],
  ['Send a text asking Oscar if he ate', 'Oscar', 'if he ate'],
  ['Send a text letting Oscar know we left', 'Oscar', 'we left'],
  ['We landed, let Mom know', 'Mom', 'We landed'],
  ['Text Dad tell her I said hi', 'Dad', 'tell her I said hi'],
  ['Text Tess tell her the truth', 'Tess', 'tell her the truth'],
  ['text my piano teacher running late', 'piano teacher', 'running late'],
  ['Contact Tess and tell her we left', 'Tess', 'we left'],
  ["Tell Oscar. Diaz. That I'm late", 'Oscar Diaz', "I'm late"],
  ['Text Oscar thanks', 'Oscar', 'thanks'],
  ['tell oscar congratulations on the job', 'oscar', 'congratulations on the job'],
  ['tell oscar nothing to worry about', 'oscar', 'nothing to worry about'],
  ['tell oscar time to go', 'oscar', 'time to go'],
  ["Tell Oscar Anna's about to leave", 'Oscar', "Anna's about to leave"],
  ["tell the kids dinner's ready", 'kids', "dinner's ready"],
  ['send a message to Oscar to say hi to Anna', 'Oscar', 'to say hi to Anna'],
  ["tell my bank i'm traveling", 'bank', "i'm traveling"],
])('separates the name from the body in %j', (transcript, contactQuery, exactText) => {
  expect(parseEnglish(transcript)).toMatchObject({
    contactQuery,
    channel: null,
    body: { exactText },
  })
})

it.each([
  ['Email Ms. Alvarez that the report is attached.', 'mail', 'the report is attached.'],
  ["WhatsApp Marco I'm downstairs", 'whatsapp', "I'm downstairs"],
  ['Send Marco a Telegram message saying we won', 'telegram', 'we won'],
  ['send a message on signal to marco that the code changed', 'signal', 'the code changed'],
  ['Send a message to Marco via WhatsApp: see you at 8', 'whatsapp', 'see you at 8'],
  ["Use Viber to tell Marco I'm here", 'viber', "I'm here"],
  ['open whatsapp and text marco good luck', 'whatsapp', 'good luck'],
  ['Let Marco know on Telegram that we left', 'telegram', 'we left'],
  ['Tell Marco by email that the invoice is paid', 'mail', 'the invoice is paid'],
  ['Text Marco see you soon on WhatsApp', 'whatsapp', 'see you soon'],
  ["Text Marco I'm running late via Telegram", 'telegram', "I'm running late"],
  ["Text Marco we're here. Send it on Viber.", 'viber', "we're here."],
  ["Text Marco on Viber no on Telegram that I'm here", 'telegram', "I'm here"],
  ["send I'm on my way to Tess on WhatsApp", 'whatsapp', "I'm on my way"],
  ["Send Oscar a WhatsApp I'm here", 'whatsapp', "I'm here"],
  ['Send Oscar an SMS that the code is 1234', 'messages', 'the code is 1234'],
  ['Write Oscar an email can you send the file', 'mail', 'can you send the file'],
  ["write an email to my boss that i'm sick", 'mail', "i'm sick"],
  ["message oscar on what's app that i'm here", 'whatsapp', "i'm here"],
  ['Text Oscar hi on WhatsApp please', 'whatsapp', 'hi'],
  ["Tell Oscar I'm leaving work now via Telegram", 'telegram', "I'm leaving work now"],
  ['Tell Oscar the documents are ready by email', 'mail', 'the documents are ready'],
  ["Ask Oscar if he's home on WhatsApp", 'whatsapp', "if he's home"],
  ["Reply to Oscar's email saying yes", 'mail', 'yes'],
  ['Text Oscar I love you on Viber', 'viber', 'I love you'],
  ["I'm running late, send that to Oscar on WhatsApp", 'whatsapp', "I'm running late"],
])('finds the channel in %j', (transcript, channel, exactText) => {
  expect(parseEnglish(transcript)).toMatchObject({ channel, body: { exactText } })
})

it.each([
  ["Tell Marco I'll send it on Signal", "I'll send it on Signal"],
  ['Ask Marco to sign the lease and send it by email', 'to sign the lease and send it by email'],
  ['Text Marco call me on WhatsApp', 'call me on WhatsApp'],
  ['Text Marco are you on Signal', 'are you on Signal'],
  ['Tell Marco the check is in the mail', 'the check is in the mail'],
  ['Tell Marco I stopped using Viber', 'I stopped using Viber'],
  ["Tell Marco I don't use Telegram", "I don't use Telegram"],
  ['Tell Marco something is wrong with WhatsApp', 'something is wrong with WhatsApp'],
  ['Tell Marco I spend too much time on Telegram', 'I spend too much time on Telegram'],
  ["Text Marco what's up", "what's up"],
  ['Text Oscar in signal range now', 'in signal range now'],
  ['Text Oscar use WhatsApp instead', 'use WhatsApp instead'],
  ['Tell Oscar Telegram is down', 'Telegram is down'],
  ["Tell Oscar I'll call him tonight on WhatsApp", "I'll call him tonight on WhatsApp"],
])('keeps the app name in the body of %j', (transcript, exactText) => {
  expect(parseEnglish(transcript)).toMatchObject({ channel: null, body: { exactText } })
})

it.each([
  ["Text Marco at work that I'm downstairs", 'work', "I'm downstairs"],
  ["Text Marco on his work phone I'm downstairs", 'work', "I'm downstairs"],
])('finds the number label in %j', (transcript, numberLabel, exactText) => {
  expect(parseEnglish(transcript)).toMatchObject({ numberLabel, body: { exactText } })
})

it.each([
  ['send an e-mail to marco@example.com saying hello there', 'marco@example.com', 'hello there'],
  [
    "email marco dot rossi at example dot com that we're done",
    'marco.rossi@example.com',
    "we're done",
  ],
  ['text 202 555 0143 10 minutes away', '2025550143', '10 minutes away'],
  ['Text 555-0143 5 more minutes', '5550143', '5 more minutes'],
])('separates the dictated target from the body in %j', (transcript, value, exactText) => {
  expect(parseEnglish(transcript)).toMatchObject({ spokenTarget: { value }, body: { exactText } })
})

it.each([
  ['Send a text', ''],
  ['text oscar now', 'oscar'],
  ['Text Oscar on WhatsApp', 'Oscar'],
  ['Text Oscar Diaz on WhatsApp', 'Oscar Diaz'],
  ['send a message to oscar for me', 'oscar'],
  ['start a new email', ''],
  ['new message to Oscar', 'Oscar'],
])('finds no body in %j', (transcript, contactQuery) => {
  expect(parseEnglish(transcript)).toMatchObject({ action: 'message', contactQuery, body: null })
})

it.each([
  ["Call Tess no wait text her that I'm driving", 'Tess', "I'm driving"],
  ["Text Hugo no Beatriz I'm outside", 'Beatriz', "I'm outside"],
  ['Tell Marco, sorry, Tess that I left', 'Tess', 'I left'],
  ['text marco I mean tess dinner is ready', 'tess', 'dinner is ready'],
  ['Tell Marco to come at six, no, seven', 'Marco', 'to come at seven'],
  [
    "tell marco I'll be there in ten minutes no wait fifteen",
    'marco',
    "I'll be there in fifteen minutes",
  ],
  [
    "Text Marco let's meet on Monday I mean Tuesday at noon",
    'Marco',
    "let's meet on Tuesday at noon",
  ],
  ['Text Marco dinner is at 6:30 pm sorry 7 pm', 'Marco', 'dinner is at 7 pm'],
  ['Text Marco meet me at the cafe, no wait, at the park', 'Marco', 'meet me at the park'],
  ["Tell Tess that um I'm uh stuck in traffic", 'Tess', "I'm stuck in traffic"],
  ["Let Anna sorry Sarah know I'm late", 'Sarah', "I'm late"],
  ['Text Oscar bring two no three chairs', 'Oscar', 'bring three chairs'],
  ["Text Oscar it's $40 no $45", 'Oscar', "it's $45"],
  ["Tell Oscar I'll be there at 5, actually make that 5:30", 'Oscar', "I'll be there at 5:30"],
  ['Tell Oscar at six no seven no eight', 'Oscar', 'at eight'],
  ['Text Oscar to invite Mike, I mean Mark', 'Oscar', 'to invite Mark'],
  ['Tell Oscar to buy milk, I mean bread', 'Oscar', 'to buy bread'],
  ['Text Oscar turn left no wait right', 'Oscar', 'turn right'],
])('follows the self-correction in %j', (transcript, contactQuery, correctedText) => {
  expect(parseEnglish(transcript)).toMatchObject({ contactQuery, body: { correctedText } })
})

it.each([
  ['Tell Marco I said no, really', 'I said no, really'],
  ["Text Mom sorry Mom I'm late", "sorry Mom I'm late"],
  ["text dad no school it's snowing", "no school it's snowing"],
  ['Text Marco no', 'no'],
  ['Text Marco sorry I missed your call', 'sorry I missed your call'],
  ['Text Marco no wait for me at the gate', 'no wait for me at the gate'],
  ['Text Marco actually call Tess first', 'actually call Tess first'],
  ["Text Marco I can't do Monday, sorry, Tuesday works", "I can't do Monday, sorry, Tuesday works"],
  ['Text Marco I came at six no one was there', 'I came at six no one was there'],
  ['Text Marco at 5 wait 10 minutes then leave', 'at 5 wait 10 minutes then leave'],
  ['Text Marco two coffees no sugar', 'two coffees no sugar'],
  ['Text Marco I love you I mean it', 'I love you I mean it'],
  ['Tell Oscar sorry that I missed it', 'sorry that I missed it'],
  ['Text Oscar room two oh one', 'room two oh one'],
  [
    'Text Oscar thanks for yesterday sorry today is crazy',
    'thanks for yesterday sorry today is crazy',
  ],
  ['Text Oscar see you tomorrow sorry about today', 'see you tomorrow sorry about today'],
  [
    'Text Oscar I waited till 5 actually one guy showed up',
    'I waited till 5 actually one guy showed up',
  ],
  ['Text Oscar you get one no second chances', 'you get one no second chances'],
])('finds no self-correction in %j', (transcript, correctedText) => {
  expect(parseEnglish(transcript)?.body?.correctedText).toBe(correctedText)
})
