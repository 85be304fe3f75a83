import type { Action, Channel, Language, Messenger, NumberLabel } from '../command/index.ts'

/** One interpretation of a transcript, derived without an address book. */
export interface CommandParse {
  action: Action
  /** The name as spoken, without a determiner or number label. Empty when nobody was named. */
  contactQuery: string
  /** `phone` for a call, `facetime` for FaceTime, null for a message that names no app. */
  channel: Channel | null
  body: MessageBody | null
  numberLabel: NumberLabel | null
  /** True for FaceTime audio. */
  isAudioOnly: boolean
  /** The messenger named in a call command, as in "Call Mom on Viber". */
  callMessenger: Messenger | null
  /** Set when `contactQuery` is a dictated number ("+" and digits) or e-mail address. */
  spokenTarget: { kind: 'phone' | 'email'; value: string } | null
  /**
   * True when spoken words were left unused, as in "Call Mom tomorrow", or read loosely: "my brother
   * Mike" as "Mike", "contact" as "call". Such a command must not run automatically.
   */
  hasIgnoredWords: boolean
  /** The language of the command's wording, which can differ from the requested one. */
  language: Language
  /** From 0 to 1. */
  confidence: number
}

export interface MessageBody {
  /**
   * The message exactly as spoken. An introducing "that", "saying" or "що" is excluded; "if", "to",
   * "чи" and "щоб" are included, because they mark a question or a request. A verb that is itself
   * the message supplies the first word: "thank Anna for lunch" gives "thanks for lunch".
   */
  exactText: string
  /** `exactText` with self-corrections applied: "at six, no, seven" becomes "at seven". */
  correctedText: string
  /**
   * `exactText` with the adjacent words that were read as part of the command but may belong to the
   * message: "(text Anna) I bought it on Telegram". It lets the user undo a wrong guess.
   */
  spokenText: string
  /** The class of the command verb. `send` covers text, message, e-mail and write. */
  verbClass: 'tell' | 'ask' | 'remind' | 'send'
  /**
   * What introduced the body: a complementizer ("that", "що"), a quotative ("saying"), or a sign of
   * verbatim quotation (a colon, quotation marks, "з текстом").
   */
  introducer: 'complementizer' | 'quotative' | 'quotation' | 'none'
}
