import { describe, expect, it } from 'vitest'
import { rephraseCommand } from '../rephrase-command.ts'

describe('an embedded question becomes a direct one', () => {
  it.each([
    ['Ask Tom when he lost it', 'When did you lose it?'],
    ["Ask Mom if she's eaten yet", 'Have you eaten yet?'],
    ["Ask Dad if he's done with the drill", 'Are you done with the drill?'],
    ["Ask Jen whether or not she's coming", 'Are you coming or not?'],
    ['Ask Paul if he has to work on Friday', 'Do you have to work on Friday?'],
    ['Ask Sue if she had lunch', 'Did you have lunch?'],
    ['Ask Max if he did his homework', 'Did you do your homework?'],
    ["Ask Ivy if she'd like some tea", 'Would you like some tea?'],
    ["Ask Carl why he didn't call", "Why didn't you call?"],
    ['Ask Dana how much the tickets cost', 'How much do the tickets cost?'],
    ['Ask Leo what time the store closes', 'What time does the store close?'],
    ['Ask Mom what time dinner is', 'What time is dinner?'],
    ['Ask Nick how long it takes to get there', 'How long does it take to get there?'],
    ['Ask Tina how many people are coming', 'How many people are coming?'],
    ['Ask Tina how many chairs we need', 'How many chairs do we need?'],
    ['Ask Joe who took my charger', 'Who took my charger?'],
    ['Ask Dad where he put the remote', 'Where did you put the remote?'],
    ['Ask Anna if the package I sent arrived', 'Did the package I sent arrive?'],
    ['Ask Greg if the kids are asleep', 'Are the kids asleep?'],
    ["Ask Mom if dinner's ready", 'Is dinner ready?'],
    ['Ask Ron if the printer works', 'Does the printer work?'],
    ['Ask Meg if Tom called her', 'Did Tom call you?'],
    ['Ask Dad if he went to the store and bought milk', 'Did you go to the store and buy milk?'],
    [
      "Ask Liz if she's free and if she wants to get lunch",
      'Are you free and do you want to get lunch?',
    ],
    ["Ask Ted where he is and when he'll be back", 'Where are you and when will you be back?'],
    ['Ask Kim what happened to her car', 'What happened to your car?'],
    ['Ask Alan where to park', 'Where should I park?'],
    ['Ask Rose how her mom is doing', 'How is your mom doing?'],
    ['Ask Dan if he still needs a ride', 'Do you still need a ride?'],
    ['Ask Eve if she knows where my passport is', 'Do you know where my passport is?'],
    ['Ask Ian if he fed the cat', 'Did you feed the cat?'],
    ['Ask Fay if anyone called', 'Did anyone call?'],
    ["Ask Hugh if there's any milk left", 'Is there any milk left?'],
    ['Ask Mom if Dr. Smith called back', 'Did Dr. Smith call back?'],
    ['Ask Will if he texted the landlord', 'Did you text the landlord?'],
    ['Ask Tara how work is going', 'How is work going?'],
    ['Ask Cole if the test results came back', 'Did the test results come back?'],
    ['Ask Gina what she thinks of the plan', 'What do you think of the plan?'],
    ['Ask Pete if he and Maria are coming', 'Are you and Maria coming?'],
    ['Ask Lena for her address', 'Can I have your address?'],
    ['Ask Tom if Sarah and Mike need a ride', 'Do Sarah and Mike need a ride?'],
    ['Ask Bob if Friday at 3 works for him', 'Does Friday at 3 work for you?'],
    ['Ask Bob how far away he is', 'How far away are you?'],
    ['Ask Bob what he hoped for', 'What did you hope for?'],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})

describe('an inverted question keeps its word order', () => {
  it.each([
    ['Ask Bob does he want pizza or does he want pasta', 'Do you want pizza or do you want pasta?'],
    ['Ask Bob what time works for him', 'What time works for you?'],
    ["Ask Bob how come he didn't call", "How come you didn't call?"],
  ])('%s', (transcript, expected) => {
    expect(rephraseCommand(transcript, 'en')).toBe(expected)
  })
})
