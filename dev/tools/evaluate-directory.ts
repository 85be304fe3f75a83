import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { readCaseFile } from './case-files'
import { createPhoneContext, understandCommand, type Understanding } from './understand-command'

export interface Tally {
  passCount: number
  caseCount: number
}

export interface Miss {
  fileName: string
  text: string
  measures: string[]
  expected: object
  actual: Understanding
}

export interface Evaluation {
  /** Keyed by measure, then by file name. */
  tallies: Record<string, Record<string, Tally>>
  misses: Miss[]
}

/** Scores every case file in `directory` and its subdirectories. */
export async function evaluateDirectory(directory: string): Promise<Evaluation> {
  const evaluation: Evaluation = { tallies: {}, misses: [] }
  for (const fileName of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
    const caseFile = readCaseFile(join(directory, fileName))
    if (!caseFile) continue
    const context = createPhoneContext(caseFile.cards, 'ios')
    for (const { input, expected, score } of caseFile.cases) {
      const actual = await understandCommand(input, context)
      const results = Object.entries(score(actual)).filter(([, isPass]) => isPass !== undefined)
      for (const [measure, isPass] of results) {
        const talliesByFile = (evaluation.tallies[measure] ??= {})
        const tally = (talliesByFile[fileName] ??= { passCount: 0, caseCount: 0 })
        tally.caseCount++
        if (isPass) tally.passCount++
      }
      const measures = results.filter(([, isPass]) => !isPass).map(([measure]) => measure)
      if (measures.length > 0)
        evaluation.misses.push({ fileName, text: input.text, measures, expected, actual })
    }
  }
  return evaluation
}
